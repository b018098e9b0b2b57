import { createReview } from '@/domain/reviews/review';
import { createTestDatabase } from '@/test/support/database';
import {
  addTestExhibit,
  buildEditContext,
  buildExhibit,
  TEST_TODAY,
} from '@/test/support/factories';

import { storeExhibits } from './exhibitRepository';
import { completePermissionPrompt, isPermissionPromptNeeded } from './permissionPromptRepository';
import { storeReviews } from './reviewRepository';
import { updateSettings } from './settingsRepository';

const TIME = { today: TEST_TODAY, isDueHourReached: true };

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('isPermissionPromptNeeded', () => {
  it('is false for an empty museum', () => {
    expect(isPermissionPromptNeeded(database, TIME)).toBe(false);
  });

  it('is true after a back-dated first save', () => {
    addTestExhibit(database, { letGoAt: '2020-01-01' });

    expect(isPermissionPromptNeeded(database, TIME)).toBe(true);
  });

  it('is true for a restored museum with an upcoming review', () => {
    const exhibit = buildExhibit();
    storeExhibits(database, [exhibit]);
    storeReviews(database, [createReview(exhibit, buildEditContext())]);

    expect(isPermissionPromptNeeded(database, TIME)).toBe(true);
  });

  it('is false when every review has expired', () => {
    addTestExhibit(database, { letGoAt: '2020-01-01' }, { today: '2020-01-01' });

    expect(isPermissionPromptNeeded(database, TIME)).toBe(false);
  });

  it('is false when notifications are turned off', () => {
    addTestExhibit(database);
    updateSettings(database, { notificationsOn: false }, buildEditContext());

    expect(isPermissionPromptNeeded(database, TIME)).toBe(false);
  });

  it('is false once the prompt is completed', () => {
    addTestExhibit(database);
    completePermissionPrompt(database);

    expect(isPermissionPromptNeeded(database, TIME)).toBe(false);
  });
});
