import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { findExhibit, storeExhibits } from '@/repositories/exhibitRepository';
import { findPedestalRequest } from '@/repositories/pedestalRepository';

import { getCardNumbers, renderGallery } from '../support/gallery';
import { buildPullResponse, mockApi } from '../support/mockApi';
import { emitDeviceEvent } from '../support/reviews';

async function renderSelection(inputs) {
  const app = await renderGallery(inputs);
  await app.user.longPress(screen.getAllByRole('button', { name: /^No\. / })[0]);
  return app;
}

it('selects a card on a long press', async () => {
  await renderSelection();

  expect(screen.getByRole('checkbox', { name: /Stockpot/ })).toBeChecked();
});

it('selects a card through its accessibility action', async () => {
  await renderGallery();

  fireEvent(screen.getByRole('button', { name: /Stockpot/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'select' },
  });

  expect(screen.getByText('1 selected')).toBeVisible();
});

it('drops an exhibit that another device deletes', async () => {
  const { services, exhibits, pressControl } = await renderSelection();
  await pressControl('button', 'Select all');
  const { id, number, createdAt } = exhibits[0];
  const data = buildPullResponse({ exhibits: [{ id, number, createdAt, deletedAt: createdAt }] });
  mockApi({ 'GET /sync': { status: 200, data } });

  await emitDeviceEvent(() => services.network.setOnline(true));

  expect(screen.getByText('2 selected')).toBeVisible();
});

it('includes pages that are not loaded in Select all', async () => {
  const { pressControl } = await renderSelection(Array.from({ length: 80 }, () => ({})));

  await pressControl('button', 'Select all');

  expect(screen.getByText('80 selected')).toBeVisible();
});

it('brings the tab bar back when the selection is cancelled', async () => {
  const { pressControl } = await renderSelection();

  await pressControl('button', 'Cancel selection');

  expect(screen.getByRole('tab', { name: 'Patterns' })).toBeVisible();
});

if (Platform.OS === 'android') {
  it('ends the selection on the back button', async () => {
    await renderSelection();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('1 selected')).toBeNull();
  });
}

it.each([
  ['Category', 'radio', 'Decor', 'category', ['kitchen', 'decor', 'decor']],
  ['Reason', 'button', 'Broken', 'reasonCode', ['duplicate', 'broken', 'broken']],
  ['How it left', 'button', 'Sold', 'disposalMethod', [null, 'sold', 'sold']],
])('sets %s on the selected exhibits only', async (action, role, option, field, expectedValues) => {
  const { services, exhibits, pressControl } = await renderSelection();
  await pressControl('checkbox', /Wool sweater/);

  await pressControl('button', action);
  await pressControl(role, option);

  expect(exhibits.map(({ id }) => findExhibit(services.database, id)[field])).toEqual(
    expectedValues,
  );
});

it('requests pedestals only for photos that have no cut-out', async () => {
  const { services, exhibits, pressControl } = await renderSelection([
    { photoRemoteId: 'first-photo' },
    { photoRemoteId: 'second-photo' },
    {},
  ]);
  storeExhibits(services.database, [{ ...exhibits[1], cutoutRemoteId: 'cutout' }]);
  await pressControl('button', 'Select all');

  await pressControl('button', 'Pedestal');

  const actions = exhibits.map(({ id }) => findPedestalRequest(services.database, id)?.action);
  expect(actions).toEqual(['create', undefined, undefined]);
});

it.each([
  ['Delete exhibit', [2]],
  ['Cancel', [3, 2]],
])('after %s in the confirmation shows numbers %j', async (label, expectedNumbers) => {
  const { pressControl } = await renderSelection();
  await pressControl('button', 'Delete');

  await pressControl('button', label);

  expect(getCardNumbers()).toEqual(expectedNumbers);
});

it('reports a failed write', async () => {
  const { services, pressControl } = await renderSelection();
  services.database.run('PRAGMA query_only = ON');

  await pressControl('button', 'Reason');
  await pressControl('button', 'Broken');

  expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
});
