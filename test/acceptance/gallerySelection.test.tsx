import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { findExhibit, storeExhibits } from '@/repositories/exhibitRepository';
import { findPedestalRequest } from '@/repositories/pedestalRepository';
import { pressControl } from '@/test/support/controls';
import { emitDeviceEvent } from '@/test/support/renderApp';

import { getCardNumbers, renderGallery } from '../support/gallery';
import { buildPullResponse, mockApi } from '../support/mockApi';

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
  const { services, exhibits } = await renderSelection();
  await pressControl('Select all');
  const { id, number, createdAt } = exhibits[0];
  const data = buildPullResponse({ exhibits: [{ id, number, createdAt, deletedAt: createdAt }] });
  mockApi({ 'GET /sync': { status: 200, data } });

  await emitDeviceEvent(() => services.network.setOnline(true));

  expect(screen.getByText('2 selected')).toBeVisible();
});

it('includes pages that are not loaded in Select all', async () => {
  await renderSelection(Array.from({ length: 80 }, () => ({})));

  await pressControl('Select all');

  expect(screen.getByText('80 selected')).toBeVisible();
});

it('shows the progress of a change to more than 200 exhibits', async () => {
  await renderSelection(Array.from({ length: 201 }, () => ({})));
  await pressControl('Select all');

  await act(async () => fireEvent.press(screen.getByText('Pedestal')));

  expect(screen.getByText('200 of 201 done…')).toBeVisible();
});

it('brings the tab bar back when the selection is cancelled', async () => {
  await renderSelection();

  await pressControl('Cancel selection');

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
  const { services, exhibits } = await renderSelection();
  await pressControl(/Wool sweater/, 'checkbox');

  await pressControl(action);
  await pressControl(option, role);

  expect(exhibits.map(({ id }) => findExhibit(services.database, id)[field])).toEqual(
    expectedValues,
  );
});

it('requests pedestals only for photos that have no cut-out', async () => {
  const { services, exhibits } = await renderSelection([
    { photoRemoteId: 'first-photo' },
    { photoRemoteId: 'second-photo' },
    {},
  ]);
  storeExhibits(services.database, [{ ...exhibits[1], cutoutRemoteId: 'cutout' }]);
  await pressControl('Select all');

  await pressControl('Pedestal');

  const actions = exhibits.map(({ id }) => findPedestalRequest(services.database, id)?.action);
  expect(actions).toEqual(['create', undefined, undefined]);
});

it.each([
  ['Delete exhibit', [2]],
  ['Cancel', [3, 2]],
])('after %s in the confirmation shows numbers %j', async (label, expectedNumbers) => {
  await renderSelection();
  await pressControl('Delete');

  await pressControl(label);

  expect(getCardNumbers()).toEqual(expectedNumbers);
});

it('reports a failed write', async () => {
  const { services } = await renderSelection();
  services.database.run('PRAGMA query_only = ON');

  await pressControl('Reason');
  await pressControl('Broken');

  expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
});
