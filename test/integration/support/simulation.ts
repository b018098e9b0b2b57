import { randomUUID } from 'node:crypto';

import { createRandom } from '@/benchmarks/support/random';
import { toTimestamp } from '@/domain/dates/timestamp';
import { TEST_NOW } from '@/test/support/factories';
import type { TestServer } from '@/test/support/server';

import { EditHistory } from './EditHistory';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  interceptRequests,
  restoreRequests,
} from './interceptors';
import { applyRandomChange, CHANGE_TYPES, type ChangeType } from './randomChanges';
import { createTestDevice, syncInOrder, type TestDevice } from './testDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 30;
const FAULT_PERCENT = 15;
const CHANGE_DURING_REQUEST_PERCENT = 5;
const SYNC_DURING_REQUEST_PERCENT = 20;
// Equal offsets produce ties; the others put a clock up to a year ahead or behind.
const CLOCK_OFFSETS_MS = [0, 0, 1, -1, 60_000, -60_000, 3e10, -3e10];

/** Runs one random schedule of user actions and faults, then lets every device finish its sync. */
export async function runSchedule(server: TestServer, seed: number) {
  const random = createRandom(seed);
  const { drawBoolean, drawInteger, drawItem } = random;
  const subject = randomUUID();
  const history = new EditHistory();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createTestDevice(server)),
  );
  const busyDevices = new Set<TestDevice>();

  function drawExhibitId(device: TestDevice) {
    const exhibits = device.listExhibits();
    return exhibits.length > 0 ? drawItem(exhibits).id : undefined;
  }

  async function changeMuseum(
    device: TestDevice,
    changeType: ChangeType = drawItem(CHANGE_TYPES),
    exhibitId = drawExhibitId(device),
  ) {
    const change = { changeType, exhibitId, photoId: await device.storePhoto() };
    device.clock.setNow(toTimestamp(Date.parse(TEST_NOW) + drawItem(CLOCK_OFFSETS_MS)));
    history.recordChange(device, () => applyRandomChange(random, device, change));
  }

  /** Independent draws rarely conflict, so every device changes one exhibit of `device`. */
  async function changeConcurrently(device: TestDevice) {
    const exhibitId = drawExhibitId(device);
    const changeType = drawItem(['edit', 'photo', 'review', 'review', 'delete'] as const);
    for (const editor of devices) {
      const isEditAgainstDeletion = changeType === 'delete' && editor !== device;
      await changeMuseum(editor, isEditAgainstDeletion ? 'edit' : changeType, exhibitId);
    }
  }

  /** A pull precedes each push, so random steps rarely push an edit after a deletion. */
  async function pushEditAfterDeletion() {
    const editor = drawItem(devices);
    const deleter = drawItem(devices.filter((device) => device !== editor));
    const { id } = editor.addExhibit();
    await syncInOrder(editor, deleter);
    editor.editExhibit(id, { name: 'Edited' });
    await changeMuseum(deleter, 'delete', id);

    interceptRequests(/^POST \/sync/, async ({ send }) => {
      restoreRequests();
      await deleter.sync();
      return send();
    });
    await editor.sync();
  }

  async function signIn(device: TestDevice) {
    const { status } = await device.signIn(subject);
    if (status === 'confirmation_needed') {
      await device.completeAction(device.engine.confirmAccountSwitch());
    }
  }

  async function runStep(device: TestDevice) {
    const percentile = drawInteger(1, 100);
    if (percentile <= 15) await changeMuseum(device, 'add');
    else if (percentile <= 35) await changeMuseum(device);
    else if (percentile <= 55) await changeConcurrently(device);
    else if (percentile <= 87) await device.sync();
    else if (percentile <= 96) await signIn(device);
    else await device.revokeSession();
  }

  async function runOnIdleDevice(runAction: (device: TestDevice) => Promise<void>) {
    const idleDevices = devices.filter((device) => !busyDevices.has(device));
    if (idleDevices.length === 0) return;
    const device = drawItem(idleDevices);
    busyDevices.add(device);
    await runAction(device);
    busyDevices.delete(device);
  }

  for (const device of devices) {
    await changeMuseum(device, 'add');
    if (drawBoolean(70)) await signIn(device);
  }

  interceptRequests(/./, async (request) => {
    const isFaulty = drawBoolean(FAULT_PERCENT);
    const applyFault = drawItem([dropRequest, dropResponse, duplicateRequest]);
    const response = await (isFaulty ? applyFault(request) : request.send());
    if (request.route === 'GET /sync') history.recordPage(JSON.parse(response.data));
    // The response is out of date by the time its device receives it.
    if (drawBoolean(CHANGE_DURING_REQUEST_PERCENT)) await changeMuseum(drawItem(devices));
    if (drawBoolean(SYNC_DURING_REQUEST_PERCENT)) await runOnIdleDevice((device) => device.sync());
    return response;
  });
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runOnIdleDevice(runStep);
  restoreRequests();

  for (const device of devices) await signIn(device);
  await pushEditAfterDeletion();
  await syncInOrder(...devices);
  return { devices, history };
}
