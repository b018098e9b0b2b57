import { screen, within } from '@testing-library/react-native';

import { respondToReviews } from '@/repositories/reviewRepository';
import { enterSearchText, pressControl } from '@/test/support/controls';
import { buildEditContext } from '@/test/support/factories';
import { getCardNumbers, renderGallery } from '@/test/support/gallery';

const BLENDER = {
  name: 'Blender',
  reasonCode: 'duplicate',
  boughtAt: '2026-01-01',
  lastUsedAt: '2026-01-13',
  priceMinor: 5900,
  priceCurrency: 'USD',
};
const STOCKPOT = { name: 'Stockpot', reasonCode: 'no_space' };

async function searchMuseum(inputs, searchText) {
  const app = await renderGallery(inputs);
  await pressControl('Before you buy', 'tab');
  await enterSearchText(searchText);
  return app;
}

it('acceptance check 9: "blender" lists the past Blender with its reason', async () => {
  await searchMuseum([{ name: 'Blender', reasonCode: 'duplicate' }], 'blender');

  const card = screen.getByRole('button', { name: /Blender, one of two/ });
  expect(within(card).getByText('Duplicate')).toBeOnTheScreen();
});

it('shows the usage, price and review answer of a match', async () => {
  const { services, exhibits } = await searchMuseum([BLENDER], '');
  const update = { reviewIds: [exhibits[0].id], response: 'no_regret' };
  respondToReviews(services.database, update, buildEditContext());

  await enterSearchText('blen');

  expect(screen.getByRole('button', { name: /Blender/ })).toHaveTextContent(
    /Used for 12 days.*\$59\.00.*No regrets/,
  );
});

it.each([
  ['blender', 'You’ve let go of one like this before.', 'It was a duplicate, used for 12 days.'],
  ['stockpots', 'You’ve let go of 2 like this before.', 'Most often, they left to make room.'],
  ['blnder', 'Nothing by that name, but one comes close.', 'It was a duplicate, used for 12 days.'],
  ['toaster', 'Nothing by that name, but something related.', 'From Kitchen'],
])('summarizes the result for "%s"', async (searchText, headline, detail) => {
  await searchMuseum([BLENDER, STOCKPOT, STOCKPOT], searchText);

  expect(screen.getByText(headline)).toBeOnTheScreen();
  expect(screen.getByText(detail)).toBeOnTheScreen();
});

it('lists name matches before the rest of the category', async () => {
  await searchMuseum([BLENDER, STOCKPOT, { name: 'Coat' }], 'blender');

  expect(screen.getByRole('heading', { name: 'Also from Kitchen' })).toBeOnTheScreen();
  expect(getCardNumbers()).toEqual([1, 2]);
});

it('opens the exhibit of a match', async () => {
  await searchMuseum([BLENDER], 'blender');

  await pressControl(/Blender/);

  expect(screen.getByText('Untouched for 153 days')).toBeOnTheScreen();
});

it('offers the museum’s categories when nothing matches', async () => {
  await searchMuseum([BLENDER, { name: 'Coat' }], 'telescope');
  expect(screen.getByText('Nothing similar let go yet.')).toBeOnTheScreen();

  await pressControl('Clothing');

  expect(getCardNumbers()).toEqual([2]);
});

it('asks its question again when the text is cleared', async () => {
  await searchMuseum([BLENDER], 'blender');

  await pressControl('Clear');

  expect(screen.getByText('What are you thinking of buying?')).toBeOnTheScreen();
});

it('offers Capture in an empty museum', async () => {
  await searchMuseum([], 'blender');

  expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
});
