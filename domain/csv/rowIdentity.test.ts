import { createRowIdentifier } from './rowIdentity';

function getRowId(cells, mapping = { name: 0 }) {
  return createRowIdentifier(mapping)(cells).id;
}

describe('a row without an id', () => {
  it.each([
    ['1284.50', '1.2845E+03'],
    ['1.284,50 €', '1,2845E+03'],
    ['1284.5', '1.2845e3'],
    ['45000', '45.0E+3'],
    ['0.05', '5E-02'],
    ['1200', '1,200円'],
    ['12.5', '12,50 EUR'],
    ['12.5', 'US$12.50'],
    ['-5', '($5.00)'],
    ['50%', '50.00 %'],
    ['4901234567894', '4.90123E+12'],
    ['21:05', '09:05:00 PM'],
    ['0:05', '12:05 AM'],
    ['2024-03-25', '45376'],
  ])('keeps its id when %p is saved as %p', (cell, savedCell) => {
    expect(getRowId(['Lamp', savedCell])).toBe(getRowId(['Lamp', cell]));
  });

  it.each([
    ['1284.50', '1.2846E+03'],
    ['5', '-5'],
    ['9999999998', '9999999999'],
    ['9:05 AM', '9:05 PM'],
    ['3E5', '300000'],
  ])('gets another id when %p becomes %p', (cell, editedCell) => {
    expect(getRowId(['Lamp', editedCell])).not.toBe(getRowId(['Lamp', cell]));
  });

  it('distinguishes names that read as prices', () => {
    expect(getRowId(['Pen 1'])).not.toBe(getRowId(['Cup 1']));
  });
});

describe('a row with a numeric id', () => {
  const getLampId = (statedId) => getRowId(['Lamp', statedId], { name: 0, id: 1 });

  it.each(['007', '7.0', '7.00E+00'])('has the same id for 7 and %p', (statedId) => {
    expect(getLampId(statedId)).toBe(getLampId('7'));
  });

  it('distinguishes long ids by their last digit', () => {
    expect(getLampId('202403250001')).not.toBe(getLampId('202403250002'));
  });
});
