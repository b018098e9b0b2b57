import { validateExhibit } from './validation';

function validateFields(overrides) {
  const fields = {
    name: 'Wool sweater',
    title: null,
    reasonText: null,
    boughtAt: null,
    lastUsedAt: null,
    letGoAt: '2026-06-01',
    ...overrides,
  };
  return validateExhibit(fields, '2026-06-15');
}

describe('validateExhibit', () => {
  it.each([
    ['name', 80],
    ['reasonText', 140],
    ['title', 240],
  ])('limits %s to %i code points', (field, maxLength) => {
    expect(validateFields({ [field]: '🧥'.repeat(maxLength) })).toEqual([]);
    expect(validateFields({ [field]: 'a'.repeat(maxLength + 1) })).toEqual([
      { field, errorCode: 'tooLong', maxLength },
    ]);
  });

  it.each([
    { boughtAt: '1900-01-01' },
    { boughtAt: '2026-06-15', lastUsedAt: '2026-06-15', letGoAt: '2026-06-15' },
  ])('accepts the boundary dates %j', (dates) => {
    expect(validateFields(dates)).toEqual([]);
  });

  it.each([
    [{ boughtAt: '2023-02-29' }, 'boughtAt', 'invalidDate'],
    [{ letGoAt: '' }, 'letGoAt', 'invalidDate'],
    [{ boughtAt: '1899-12-31' }, 'boughtAt', 'tooEarly'],
    [{ letGoAt: '2026-06-16' }, 'letGoAt', 'inFuture'],
    [{ boughtAt: '2025-02-01', lastUsedAt: '2025-01-31' }, 'boughtAt', 'afterLastUsed'],
    [{ boughtAt: '2026-06-02' }, 'boughtAt', 'afterLetGo'],
    [{ lastUsedAt: '2026-06-02' }, 'lastUsedAt', 'afterLetGo'],
  ])('rejects %j: %s is %s', (dates, field, errorCode) => {
    expect(validateFields(dates)).toEqual([{ field, errorCode }]);
  });
});
