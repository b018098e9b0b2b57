import { requestPedestals } from '@/repositories/pedestalRepository';
import { addTestExhibit } from '@/test/support/factories';
import { buildPullResponse, MOCK_API_URL, mockApi } from '@/test/support/mockApi';
import { createEngineServices } from '@/test/support/syncEngine';

const SERVER_ERROR = { status: 500, data: { code: 'internal_error' } };
const RATE_LIMITED = {
  status: 429,
  data: { code: 'rate_limited' },
  headers: { 'retry-after': '60' },
};

let device: Awaited<ReturnType<typeof createEngineServices>>;
let handlePull: jest.Mock;
let handlePush: jest.Mock;

beforeEach(async () => {
  device = await createEngineServices(MOCK_API_URL);
  handlePull = jest.fn(() => ({ status: 200, data: buildPullResponse() }));
  handlePush = jest.fn(() => ({ status: 200, data: { rejectedRecords: [], missingMediaIds: [] } }));
  mockApi({ 'GET /sync': handlePull, 'POST /sync': handlePush });
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts the engine, lets its first sync finish and clears the recorded requests. */
async function startEngine() {
  const stopEngine = device.engine.start();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllMocks();
  return stopEngine;
}

function saveExhibit(input = {}) {
  const exhibit = addTestExhibit(device.database, input);
  device.changes.emit({ origin: 'user' });
  return exhibit;
}

/** Makes every pull fail with `response`, and returns the times of those pulls. */
function failPulls(response: object) {
  const requestTimesMs: number[] = [];
  handlePull.mockImplementation(() => {
    requestTimesMs.push(Date.now());
    return response;
  });
  return requestTimesMs;
}

it('creates a session at the first start', async () => {
  await startEngine();

  expect(await device.tokenStore.readToken()).toBe('token');
});

it('pushes saves that are less than a second apart together', async () => {
  await startEngine();

  saveExhibit();
  await jest.advanceTimersByTimeAsync(900);
  saveExhibit();
  await jest.advanceTimersByTimeAsync(1000);

  expect(handlePush).toHaveBeenCalledTimes(1);
  expect(device.engine.getStatus().phase).toBe('backed_up');
});

it('syncs without a delay after a pedestal request', async () => {
  await startEngine();
  const { id } = saveExhibit({ photoRemoteId: 'photo' });

  requestPedestals(device.database, { exhibitIds: [id] });
  device.changes.emit({ origin: 'user' });
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePush).toHaveBeenCalledTimes(1);
});

it('pulls when the app enters the foreground', async () => {
  await startEngine();

  device.appLifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePull).toHaveBeenCalledTimes(1);
});

it('makes no request while offline', async () => {
  await startEngine();
  device.network.setOnline(false);

  saveExhibit();
  device.appLifecycle.enterForeground();
  await jest.runAllTimersAsync();

  expect(handlePull).not.toHaveBeenCalled();
});

it('pushes an offline save on reconnect', async () => {
  await startEngine();
  device.network.setOnline(false);
  saveExhibit();
  await jest.runAllTimersAsync();

  device.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePush).toHaveBeenCalledTimes(1);
});

it('runs once more for any number of requests made during a sync', async () => {
  await startEngine();
  handlePull.mockImplementationOnce(() => {
    void Promise.all([device.engine.syncNow(), device.engine.syncNow(), device.engine.syncNow()]);
    return { status: 200, data: buildPullResponse() };
  });

  await device.engine.syncNow();
  await jest.runAllTimersAsync();

  expect(handlePull).toHaveBeenCalledTimes(2);
});

describe('after a failure', () => {
  it('doubles the delay between retries', async () => {
    const requestTimesMs = failPulls(SERVER_ERROR);

    await startEngine();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(requestTimesMs).toEqual([0, 1_500, 4_500, 10_500, 22_500]);
  });

  it('returns to the first delay after a success', async () => {
    handlePull.mockReturnValueOnce(SERVER_ERROR).mockReturnValueOnce(SERVER_ERROR);
    await startEngine();
    await jest.advanceTimersByTimeAsync(10_000);
    const requestTimesMs = failPulls(SERVER_ERROR);

    await device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(requestTimesMs).toEqual([10_000, 11_500]);
  });

  it('waits for Retry-After despite a save and Sync now', async () => {
    const requestTimesMs = failPulls(RATE_LIMITED);
    await startEngine();

    saveExhibit();
    await device.engine.syncNow();
    await jest.advanceTimersByTimeAsync(90_000);

    expect(requestTimesMs).toEqual([0, 61_000]);
  });

  it('does not push without a successful pull', async () => {
    await startEngine();
    failPulls(SERVER_ERROR);

    saveExhibit();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(handlePush).not.toHaveBeenCalled();
  });

  it('stops retrying when the engine is stopped', async () => {
    const requestTimesMs = failPulls(SERVER_ERROR);
    const stopEngine = await startEngine();

    stopEngine();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(requestTimesMs).toEqual([0]);
  });
});
