import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { findReview, respondToReviews } from '@/repositories/reviewRepository';
import { doubleTapButton, pressControl } from '@/test/support/controls';
import {
  emitDeviceEvent,
  createTestServices,
  flushUpdates,
  renderApp,
} from '@/test/support/renderApp';

import { buildSharedPhoto, fillForm, shareFiles } from '../support/exhibitForm';
import { addTestExhibit, buildEditContext } from '../support/factories';

const QUESTION = { name: 'Any regrets about Lamp, never once used?' };
const DUE_LET_GO_DATE = '2026-05-16';
const EXPIRED_LET_GO_DATE = '2026-05-01';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function addReview(name = 'Lamp', letGoAt = DUE_LET_GO_DATE) {
  return addTestExhibit(services.database, { name, letGoAt }, { today: letGoAt }).id;
}

function saveResponse(reviewId, response) {
  respondToReviews(services.database, { reviewIds: [reviewId], response }, buildEditContext());
}

async function launchFromNotification(reviewId) {
  services.notifier.tapNotification(reviewId);
  await renderApp(services);
  await flushUpdates();
}

describe('the queue', () => {
  it('answers the rest of 60 reviews at the third, keeping the first two outcomes', async () => {
    const reviewIds = Array.from({ length: 60 }, (_, index) => addReview(`Book ${index + 1}`));
    await renderApp(services);
    await pressControl(/Any regrets about Book 1 and 59 more\?/);
    await pressControl('Some regret');
    await pressControl('Skip');
    expect(screen.getByText('3 of 60')).toBeOnTheScreen();

    await pressControl('No regrets about the rest');

    const answers = reviewIds.map((id) => findReview(services.database, id)?.answer);
    expect(answers).toEqual(['some_regret', null, ...Array(58).fill('no_regret')]);
    expect(screen.getByText('58 good calls noted')).toBeOnTheScreen();
  });

  it('answers one review for a double tap', async () => {
    const [reviewId] = ['Lamp', 'Mug', 'Vase'].map((name) => addReview(name));
    await launchFromNotification(reviewId);

    await doubleTapButton('Some regret');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('shows markup in a name as text', async () => {
    addReview('<b>&amp; {{count}}');
    await renderApp(services);

    await pressControl(/Any regrets about <b>&amp; \{\{count\}\}\?/);

    expect(
      screen.getByText('Any regrets about <b>&amp; {{count}}, never once used?'),
    ).toBeOnTheScreen();
  });

  it('hides a toast that would cover its buttons', async () => {
    const { navigateTo } = await renderApp(services);
    addReview();
    await navigateTo('Capture');
    await fillForm('Teapot');
    await pressControl('Save');
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await pressControl(/Any regrets about Lamp\?/);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('keeps the banner when the prompt is closed without an outcome', async () => {
    await launchFromNotification(addReview());

    await pressControl('Close');

    expect(screen.getByRole('button', { name: /Any regrets about Lamp\?/ })).toBeOnTheScreen();
  });

  it('keeps the question and shows an error when the answer cannot be saved', async () => {
    await launchFromNotification(addReview());
    services.database.run(sql`PRAGMA query_only = ON`);

    await pressControl('No regrets');

    expect(screen.getByRole('alert')).toHaveTextContent(/That couldn’t be saved/);
    expect(screen.getByRole('heading', QUESTION)).toBeOnTheScreen();
  });

  it('closes when a share opens Capture', async () => {
    await launchFromNotification(addReview());

    await shareFiles(services, [buildSharedPhoto(services)]);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.queryByText('No regrets', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a notification tap', () => {
  it('shows the answer of a review that is already answered', async () => {
    const reviewId = addReview();
    saveResponse(reviewId, 'some_regret');

    await launchFromNotification(reviewId);

    expect(screen.getByText(/You said “Some regret”/)).toBeOnTheScreen();
  });

  it('opens the other reviews of the day when the first is already answered', async () => {
    const reviewId = addReview('Mug');
    addReview();
    saveResponse(reviewId, 'no_regret');

    await launchFromNotification(reviewId);

    expect(screen.getByRole('heading', QUESTION)).toBeOnTheScreen();
  });

  it('accepts a late answer for an expired review', async () => {
    const reviewId = addReview('Lamp', EXPIRED_LET_GO_DATE);
    await launchFromNotification(reviewId);

    await pressControl('No regrets');

    expect(findReview(services.database, reviewId)?.answer).toBe('no_regret');
  });

  it('says that nothing is waiting for a deleted review', async () => {
    await launchFromNotification('deleted-review');

    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('returns to the draft in Capture after the answer', async () => {
    const reviewId = addReview();
    const { navigateTo } = await renderApp(services);
    await navigateTo('Capture');
    await fillForm('Teapot');

    await emitDeviceEvent(() => services.notifier.tapNotification(reviewId));
    await pressControl('No regrets');

    expect(screen.getByText('Teapot, never once used')).toBeOnTheScreen();
  });

  it('opens above a draft that is recovered at the same cold start', async () => {
    const reviewId = addReview();
    const { navigateTo, killApp } = await renderApp(services);
    await navigateTo('Capture');
    await fillForm('Teapot');
    killApp();

    await launchFromNotification(reviewId);

    expect(screen.getByRole('heading', QUESTION)).toBeOnTheScreen();
  });
});

describe('Exhibit detail', () => {
  async function openDetail(exhibitId) {
    const { navigateTo } = await renderApp(services);
    await navigateTo('ExhibitDetail', { exhibitId });
  }

  it('shows the due date without an action before the due day', async () => {
    await openDetail(addReview('Lamp', '2026-06-15'));

    expect(screen.getByText('We’ll ask on Jul 15')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /We’ll ask/ })).toBeNull();
  });

  it.each([
    ['Answer any time', null],
    ['Skipped', 'skip'],
    ['No regrets', 'no_regret'],
  ])('replaces "%s" with a new answer', async (rowValue, response) => {
    const reviewId = addReview('Lamp', EXPIRED_LET_GO_DATE);
    if (response) saveResponse(reviewId, response);
    await openDetail(reviewId);

    await pressControl(new RegExp(rowValue));
    await pressControl('Some regret');

    expect(screen.getByRole('button', { name: /^Review/ })).toHaveTextContent(/Some regret/);
  });
});
