import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from './notifier';

const mockRequests = new Map();
let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const notifier = createDeviceNotifier();

beforeEach(() => mockRequests.clear());

describe('device notifier', () => {
  it('schedules a date trigger on the reviews channel', async () => {
    await notifier.schedule('review-1', 1000, 'Any regrets?');

    expect(mockRequests.get('review-1.1000').trigger).toEqual({
      type: 'date',
      date: 1000,
      channelId: 'reviews',
    });
  });

  it('cancels both prompts of a review and keeps those of others', async () => {
    await notifier.schedule('review-1', 1000, 'Due');
    await notifier.schedule('review-1', 2000, 'Retry');
    await notifier.schedule('review-10', 3000, 'Other');

    await notifier.cancel('review-1');

    expect(await notifier.listScheduled()).toEqual([
      { reviewId: 'review-10', atMs: 3000, title: 'Other' },
    ]);
  });

  it.each([
    { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', granted: false, canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', granted: false, canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', granted: false, canAskAgain: false, expected: 'denied' },
    { status: 'denied', granted: true, canAskAgain: true, expected: 'denied' },
  ])(
    'maps $status, granted $granted, canAskAgain $canAskAgain to $expected',
    async ({ expected, ...response }) => {
      Notifications.getPermissionsAsync.mockResolvedValue(response);

      expect(await notifier.permission()).toBe(expected);
    },
  );

  it('delivers the tap that launched the app once', () => {
    mockLastResponse = { notification: { request: { identifier: 'review-1.1000', content: {} } } };
    const reviewIds = [];

    notifier.subscribeToTaps((reviewId) => reviewIds.push(reviewId));
    notifier.subscribeToTaps((reviewId) => reviewIds.push(reviewId));

    expect(reviewIds).toEqual(['review-1']);
  });
});
