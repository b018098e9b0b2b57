import { screen } from '@testing-library/react-native';

import { respondToReviews } from '@/repositories/reviewRepository';
import { updateSettings } from '@/repositories/settingsRepository';
import { pressControl } from '@/test/support/controls';
import { buildEditContext } from '@/test/support/factories';
import { getCardNumbers, renderGallery } from '@/test/support/gallery';

const INPUTS = [
  { name: 'Blender', reasonCode: 'duplicate', letGoAt: '2025-11-14' },
  { name: 'Shirt', boughtAt: '2026-01-01', lastUsedAt: '2026-01-31', letGoAt: '2026-04-11' },
  { name: 'Coat', boughtAt: '2026-01-01', lastUsedAt: '2026-02-10', letGoAt: '2026-05-01' },
  { name: 'Mug', reasonCode: 'duplicate', disposalMethod: 'donated' },
];

async function openPatterns(inputs, { displayCurrency = 'USD', response = 'skip' } = {}) {
  const app = await renderGallery(inputs);
  const reviewIds = [app.exhibits[0].id];
  updateSettings(app.services.database, { displayCurrency }, buildEditContext());
  respondToReviews(app.services.database, { reviewIds, response }, buildEditContext());
  await pressControl('Patterns', 'tab');
  return app;
}

it('acceptance check 7: the total covers the display currency and notes the others', async () => {
  const inputs = [
    { priceMinor: 30_000, priceCurrency: 'KRW' },
    { priceMinor: 15_000, priceCurrency: 'KRW' },
    { priceMinor: 2000, priceCurrency: 'USD' },
  ];

  await openPatterns(inputs, { displayCurrency: 'KRW' });

  expect(screen.getByText('₩45,000')).toBeOnTheScreen();
  expect(screen.getByText('1 item in other currencies')).toBeOnTheScreen();
});

describe('with fewer than three exhibits', () => {
  it('says how many more are needed', async () => {
    await openPatterns([{}, {}]);

    expect(screen.getByText(/^You have two exhibits. Add one more/)).toBeOnTheScreen();
  });

  it.each([
    ['no_regret', '100%'],
    ['some_regret', '0%'],
  ])('shows the good-call rate after one %s answer', async (response, expected) => {
    await openPatterns([{}], { response });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('leads from such a year back to all years', async () => {
    await openPatterns(INPUTS);

    await pressControl('2025', 'tab');
    await pressControl('See all years');

    expect(screen.getByText('Across 4 exhibits')).toBeOnTheScreen();
  });
});

it('headlines the most common reason of the selected year', async () => {
  await openPatterns(INPUTS);
  expect(screen.getByRole('heading', { name: /a mix of reasons/ })).toBeOnTheScreen();

  await pressControl('2026', 'tab');

  expect(screen.getByRole('heading', { name: /most often never used/ })).toBeOnTheScreen();
});

it('states each statistic with the number of exhibits it covers', async () => {
  await openPatterns(INPUTS);

  expect(screen.getByLabelText('50% barely used: 1 of 2 exhibits with dates')).toBeOnTheScreen();
  expect(screen.getByText('110 days')).toBeOnTheScreen();
  expect(screen.getByText('On average, across 2 exhibits')).toBeOnTheScreen();
});

it('says what each card needs when exhibits have only a name and a reason', async () => {
  await openPatterns([{}, {}, {}]);

  expect(screen.getByText(/has the date it was bought/)).toBeOnTheScreen();
  expect(screen.getByText(/has a price in USD/)).toBeOnTheScreen();
  expect(screen.getByText(/has a bought date/)).toBeOnTheScreen();
  expect(screen.getByText(/it was bought and last used/)).toBeOnTheScreen();
  expect(screen.getByText(/we’ll ask how it feels/)).toBeOnTheScreen();
  expect(screen.queryByText('Where things went')).toBeNull();
});

it.each([
  ['All years', 'Duplicate: 2 exhibits', [4, 1]],
  ['2026', 'Duplicate: 1 exhibit', [4]],
  ['All years', 'Clothing: a median of 35 days in use, across 2 exhibits', [3, 2]],
  ['All years', 'Donated: 1 exhibit', [4]],
])('in %s, "%s" opens its exhibits', async (tabName, rowName, expected) => {
  await openPatterns(INPUTS);

  await pressControl(tabName, 'tab');
  await pressControl(rowName);

  expect(getCardNumbers()).toEqual(expected);
});

it('opens the review of the latest year', async () => {
  await openPatterns(INPUTS);

  await pressControl(/2026 in review/);

  expect(screen.getByText(/3 things let go/)).toBeOnTheScreen();
});
