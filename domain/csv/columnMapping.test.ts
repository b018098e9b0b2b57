import { assignColumn, suggestMapping } from './columnMapping';

describe('suggestMapping', () => {
  it.each([
    ['Name', 'Price', 'Bought', 'Let go'],
    ['ITEM', 'Cost (USD)', 'purchase_date', 'Date discarded'],
    ['Artículo', 'Importe', 'Fecha de compra', 'Fecha'],
    ['品名', '購入価格（円）', '購入日', '処分日'],
    ['품명', '구매가격', '구입일', '버린 날짜'],
    ['HB.name', 'HB.purchase_price', 'HB.purchase_time', 'HB.sold_time'],
    ['HB.name', 'HB.purchase_price', 'HB.purchase_date', 'HB.sold_date'],
  ])('maps %s, %s, %s and %s', (...headers) => {
    expect(suggestMapping(headers)).toEqual({ name: 0, price: 1, boughtAt: 2, letGoAt: 3 });
  });

  it('takes Title as the name when no column has a name', () => {
    expect(suggestMapping(['Title', 'Author'])).toEqual({ name: 0 });
  });

  it('prefers the specific header to the general one', () => {
    expect(suggestMapping(['Date', 'Sold date'])).toEqual({ letGoAt: 1 });
  });
});

describe('assignColumn', () => {
  it('takes the column away from the field that had it', () => {
    expect(assignColumn({ name: 0, note: 1, price: 2 }, 'name', 1)).toEqual({ name: 1, price: 2 });
  });
});
