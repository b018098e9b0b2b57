import { analyzeCsvText, createTestTask } from '@/test/support/transfer';

async function readFirstExhibit(headers, cells, options) {
  const { exhibits } = await analyzeCsvText(
    `Name;Let go;${headers}\nLamp;2024-03-09;${cells}`,
    options,
  );
  return exhibits[0];
}

function buildDateCsv(dates) {
  return `Name,Let go\n${dates.map((date) => `Lamp,${date}\n`).join('')}`;
}

describe('values', () => {
  it.each([
    'never used;CLOTHES;Donated',
    'Sin estrenar;Ropa;Donación',
    '未使用;衣類;寄付した',
    '안 써서;옷;기부',
    'never_used;clothing;donated',
  ])('recognises %s', async (cells) => {
    expect(await readFirstExhibit('Reason;Category;How it left', cells)).toMatchObject({
      reasonCode: 'never_used',
      reasonText: null,
      category: 'clothing',
      disposalMethod: 'donated',
    });
  });

  it('makes an unknown reason Other and keeps its text before the note', async () => {
    expect(await readFirstExhibit('Reason;Note', 'Moved abroad;From Ana')).toMatchObject({
      reasonCode: 'other',
      reasonText: 'Moved abroad · From Ana',
    });
  });

  it('infers the category from the name when the stated one is unknown', async () => {
    expect(await readFirstExhibit('Category', 'Attic')).toMatchObject({
      category: 'decor',
      isCategoryEdited: false,
    });
  });

  it.each([
    ['Price', '$1,284.50', 128450, 'USD'],
    ['Price', '1.284,50 €', 128450, 'EUR'],
    ['Price', '1.2845E+03', 128450, 'USD'],
    ['Price', '12.845e2', 128450, 'USD'],
    ['Price;Currency', '12;Eur.', 1200, 'EUR'],
    ['Price', '0', 0, 'USD'],
    ['Price', 'n/a', null, null],
    ['Price', '1.284\nMug;2024-03-10;2,50', 128400, 'USD'],
    ['価格（円）', '1,980', 1980, 'JPY'],
    ['Price;Currency', '4만2천;krw', 42000, 'KRW'],
    ['HB.purchase_price', '0', null, null],
  ])('reads %s %j as %s %s', async (headers, cells, priceMinor, priceCurrency) => {
    expect(await readFirstExhibit(headers, cells)).toMatchObject({ priceMinor, priceCurrency });
  });

  it.each([
    ['$12', 'MXN', 'MXN'],
    ['$12', 'EUR', 'USD'],
    ['¥12', 'CNY', 'CNY'],
    ['¥12', 'USD', 'JPY'],
  ])(
    'reads %s with the default currency %s as %s',
    async (price, defaultCurrency, priceCurrency) => {
      expect(await readFirstExhibit('Price', price, { defaultCurrency })).toMatchObject({
        priceCurrency,
      });
    },
  );

  it.each(['0001-01-01', '0001/01/01', '01/01/0001', '01.01.1', '1 Jan 1'])(
    'reads the zero date %s as unknown',
    async (date) => {
      expect(await readFirstExhibit('HB.purchase_time', date)).toMatchObject({ boughtAt: null });
    },
  );

  it('takes only the sold items of a Homebox export', async () => {
    const analysis = await analyzeCsvText(
      [
        'HB.import_ref,HB.location,HB.labels,HB.asset_id,HB.name,HB.purchase_price,HB.purchase_time,HB.sold_price,HB.sold_time,HB.sold_notes',
        ',Home / Office,Work; Old,000-001,Router,129.9,2020-05-01,40,2024-03-09,To a neighbour',
        ',Home,,000-002,Desk,0,,0,,',
        ',Home,,000-003,Chair,0,0001-01-01,0,0001-01-01,',
      ].join('\n'),
    );

    expect(analysis).toMatchObject({
      exhibits: [
        {
          name: 'Router',
          priceMinor: 12990,
          boughtAt: '2020-05-01',
          letGoAt: '2024-03-09',
          disposalMethod: 'sold',
          reasonText: 'To a neighbour',
        },
      ],
      undatedRowCount: 2,
      refusedRows: [],
    });
  });
});

describe('date order', () => {
  it.each([
    [['9/3/2024', '25/12/2024'], '2024-03-09'],
    [['9/3/2024', '12/25/2024'], '2024-09-03'],
    [['9/3/24', '25/12/24'], '2024-03-09'],
    [['3/3/2024'], '2024-03-03'],
  ])('is settled by %j', async (dates, expectedDate) => {
    const { exhibits } = await analyzeCsvText(buildDateCsv(dates));

    expect(exhibits[0].letGoAt).toBe(expectedDate);
  });

  it('is decided for each column', async () => {
    const { exhibits } = await analyzeCsvText(
      'Name,Bought,Let go\nLamp,1/2/2020,1/2/2024\nMug,1/20/2020,20/2/2024',
    );

    expect(exhibits[0]).toMatchObject({ boughtAt: '2020-01-02', letGoAt: '2024-02-01' });
  });

  it.each([
    ['no row settles it', ['9/3/2024']],
    ['rows contradict each other', ['25/12/2023', '12/25/2023', '9/3/2024']],
  ])('is asked when %s', async (_situation, dates) => {
    const readings = [
      { order: 'dayFirst', date: '2024-03-09' },
      { order: 'monthFirst', date: '2024-09-03' },
    ];

    expect(await analyzeCsvText(buildDateCsv(dates))).toMatchObject({
      isComplete: false,
      dateOrderQuestions: [{ columnIndex: 1, sample: { text: '9/3/2024', readings } }],
    });
  });

  it('follows the answer', async () => {
    const { exhibits } = await analyzeCsvText(buildDateCsv(['24/03/09']), {
      localeTag: 'ja-JP',
      dateOrders: { 1: 'yearFirst' },
    });

    expect(exhibits[0].letGoAt).toBe('2024-03-09');
  });
});

describe('rows', () => {
  it.each([
    [',2024-03-09', { errorCode: 'missingName' }],
    [`${'a'.repeat(81)},2024-03-09`, { errorCode: 'tooLong', field: 'name', maxLength: 80 }],
    ['Lamp,last spring', { errorCode: 'invalidDate', field: 'letGoAt', value: 'last spring' }],
    ['Lamp,2026-06-16', { errorCode: 'inFuture', field: 'letGoAt' }],
    ['Lamp,2024-03-09,2024-03-10', { errorCode: 'afterLetGo', field: 'boughtAt' }],
    ['Lamp,2024-03-09,,-5', { errorCode: 'negative', field: 'price' }],
    ['Lamp,2024-03-09,,about 5', { errorCode: 'notANumber', value: 'about 5' }],
    ['Lamp,2024-03-09,,€5,USD', { errorCode: 'currencyMismatch' }],
    ['Lamp,2024-03-09,,5,shells', { errorCode: 'unknownCurrency', field: 'currency' }],
    ['Lamp,2024-03-09,,1,200,USD', { errorCode: 'extraCells' }],
    ['Total,,,120', { errorCode: 'totalRow' }],
  ])('refuses %s with its row number and cause', async (line, expectedProblem) => {
    const { refusedRows } = await analyzeCsvText(
      `Name,Let go,Bought,Price,Currency\nMug,2024-03-09\n\n${line}`,
    );

    expect(refusedRows).toMatchObject([{ rowNumber: 4, ...expectedProblem }]);
  });

  it('refuses a row that was copied with its UUID', async () => {
    const line = 'Mug,2024-03-09,00000000-0000-4000-8000-000000000001\n';

    const { refusedRows } = await analyzeCsvText(`Name,Let go,ID\n${line}${line}`);

    expect(refusedRows).toMatchObject([{ rowNumber: 3, errorCode: 'repeatedId' }]);
  });

  it('gives the chosen date to a row without one', async () => {
    const { exhibits } = await analyzeCsvText('Lamp\nMug', { defaultLetGoAt: '2025-01-01' });

    expect(exhibits.map(({ name, letGoAt }) => `${name} ${letGoAt}`)).toEqual([
      'Lamp 2025-01-01',
      'Mug 2025-01-01',
    ]);
  });

  it('keeps offering the choice when the chosen date precedes a purchase', async () => {
    const analysis = await analyzeCsvText('Name,Bought\nLamp,2025-02-01', {
      defaultLetGoAt: '2025-01-01',
    });

    expect(analysis).toMatchObject({
      undatedRowCount: 1,
      refusedRows: [{ errorCode: 'afterLetGo' }],
    });
  });

  it('reports progress for each batch', async () => {
    const task = createTestTask();

    await analyzeCsvText(buildDateCsv(Array(600).fill('2024-03-09')), { task });

    expect(task.progressReports.map(({ completedCount }) => completedCount)).toEqual([
      0, 250, 500, 0, 250, 500,
    ]);
  });
});
