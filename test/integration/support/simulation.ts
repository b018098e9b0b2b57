import { randomUUID } from 'node:crypto';

import { createRandom } from '@/benchmarks/support/random';
import { addDays } from '@/domain/dates/calendarDate';
import { toTimestamp } from '@/domain/dates/timestamp';
import { CATEGORIES } from '@/domain/categories/category';
import { DISPOSAL_METHODS, EXHIBIT_KINDS, REASON_CODES } from '@/domain/exhibits/exhibit';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { REVIEW_ANSWERS } from '@/domain/reviews/review';
import { updateSettings } from '@/repositories/settingsRepository';
import { TEST_NOW, TEST_TODAY } from '@/test/support/factories';
import type { TestServer } from '@/test/support/server';

import { EditHistory } from './EditHistory';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  interceptRequests,
  restoreRequests,
} from './interceptors';
import { createTestDevice, syncInOrder, type TestDevice } from './testDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 40;
const FAULT_PERCENT = 20;
const EDIT_DURING_REQUEST_PERCENT = 10;
// Equal offsets produce ties; the others put a clock up to a year ahead or behind.
const CLOCK_OFFSETS_MS = [0, 0, 1, -1, 60_000, -60_000, 3e10, -3e10];

/** Runs one random schedule of user actions and faults, then lets every device finish its sync. */
export async function runSchedule(server: TestServer, seed: number) {
  const { drawBoolean, drawInteger, drawItem } = createRandom(seed);
  const subject = randomUUID();
  const history = new EditHistory();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createTestDevice(server)),
  );

  function drawEdit(): Partial<ExhibitInput> {
    const value = drawInteger(1, 9999);
    const letGoAt = addDays(TEST_TODAY, -drawInteger(0, 60));
    return drawItem<Partial<ExhibitInput>>([
      { name: `Name ${value}` },
      { editedTitle: `Title ${value}` },
      { kind: drawItem(EXHIBIT_KINDS) },
      { editedCategory: drawItem(CATEGORIES) },
      { reasonCode: drawItem(REASON_CODES), reasonText: `Note ${value}` },
      { disposalMethod: drawItem(DISPOSAL_METHODS) },
      { priceMinor: value, priceCurrency: drawItem(['USD', 'KRW']) },
      { boughtAt: addDays(letGoAt, -value), lastUsedAt: letGoAt, letGoAt },
    ]);
  }

  const exhibitEdits: ((device: TestDevice, exhibitId: string, photoId: string) => void)[] = [
    (device, exhibitId) => device.editExhibit(exhibitId, drawEdit()),
    (device, exhibitId) => device.editExhibit(exhibitId, { ...drawEdit(), ...drawEdit() }),
    (device, exhibitId, photoId) =>
      device.editExhibit(exhibitId, { photoRemoteId: drawBoolean(80) ? photoId : null }),
    (device, exhibitId) => device.answerReview(exhibitId, drawItem(REVIEW_ANSWERS)),
    (device, exhibitId) => device.answerReview(exhibitId, 'skip'),
  ];

  async function changeMuseum(device: TestDevice) {
    const photoId = await device.storePhoto();
    device.clock.setNow(toTimestamp(Date.parse(TEST_NOW) + drawItem(CLOCK_OFFSETS_MS)));
    // Editing only the first few exhibits makes concurrent edits frequent.
    const exhibits = device.listExhibits().slice(0, 3);
    history.recordChange(device, () => {
      if (exhibits.length === 0 || drawBoolean(20)) {
        device.addExhibit({ ...drawEdit(), photoRemoteId: drawBoolean(30) ? photoId : null });
      } else if (drawBoolean(10)) {
        device.deleteExhibit(drawItem(exhibits).id);
      } else if (drawBoolean(10)) {
        device.saveChange(updateSettings, { displayCurrency: drawItem(['EUR', 'JPY', 'KRW']) });
      } else {
        drawItem(exhibitEdits)(device, drawItem(exhibits).id, photoId);
      }
    });
  }

  async function signIn(device: TestDevice) {
    const { status } = await device.signIn(subject);
    if (status === 'confirmation_needed') {
      await device.completeAction(device.engine.confirmAccountSwitch());
    }
  }

  async function runStep(device: TestDevice) {
    const percentile = drawInteger(1, 100);
    if (percentile <= 55) await changeMuseum(device);
    else if (percentile <= 88) await device.sync();
    else if (percentile <= 96) await signIn(device);
    else await device.revokeSession();
  }

  for (const device of devices) if (drawBoolean(60)) await signIn(device);

  interceptRequests(/./, async (request) => {
    const isFaulty = drawBoolean(FAULT_PERCENT);
    const applyFault = drawItem([dropRequest, dropResponse, duplicateRequest]);
    const response = await (isFaulty ? applyFault(request) : request.send());
    if (request.route === 'GET /sync') history.recordPage(JSON.parse(response.data));
    if (drawBoolean(EDIT_DURING_REQUEST_PERCENT)) await changeMuseum(drawItem(devices));
    return response;
  });
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runStep(drawItem(devices));
  restoreRequests();

  for (const device of devices) await signIn(device);
  await syncInOrder(...devices);
  return { devices, history };
}
