import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findExhibit, storeExhibits } from '@/repositories/exhibitRepository';
import { storePhoto } from '@/repositories/mediaFileRepository';
import { findPedestalRequest, requestPedestals } from '@/repositories/pedestalRepository';
import { doubleTapButton, pressControl } from '@/test/support/controls';
import { addTestExhibit } from '@/test/support/factories';
import { mockApi } from '@/test/support/mockApi';
import { addPickedPhoto } from '@/test/support/photos';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';

const FAILURE_MESSAGE = 'Couldn’t prepare the pedestal; try again';
const CUTOUT = { cutoutRemoteId: 'cutout', cutoutFileName: 'cutout.full.webp' };

let services;
let exhibit;

beforeEach(async () => {
  services = await createTestServices();
  const photoRemoteId = await storePhoto(services, addPickedPhoto(services.fileStore));
  exhibit = addTestExhibit(services.database, { name: 'Film camera', photoRemoteId });
});

async function openScreen(routeName) {
  const { navigateTo } = await renderApp(services);
  await navigateTo(routeName, { exhibitId: exhibit.id });
}

async function openPendingPedestal() {
  requestPedestals(services.database, { exhibitIds: [exhibit.id] });
  await openScreen('Pedestal');
}

async function reconnectWithResponse(pedestalResponse) {
  mockApi({
    [`POST /exhibits/${exhibit.id}/pedestal`]: pedestalResponse,
    'GET /media/cutout': {
      status: 200,
      data: new ArrayBuffer(4),
      headers: { 'content-type': 'image/webp' },
    },
  });
  act(() => services.network.setOnline(true));
  await flushUpdates();
}

function getPhoto() {
  return screen.getByTestId(exhibit.photoFileName);
}

describe('Pedestal', () => {
  const successResponse = { status: 200, data: { cutoutRemoteId: 'cutout' } };

  it('acceptance check 8: stays pending offline, with the message and the plain photo', async () => {
    await openScreen('ExhibitDetail');

    await pressControl('Put on pedestal');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getPhoto()).toBeOnTheScreen();
    expect(findPedestalRequest(services.database, exhibit.id)).toMatchObject({
      action: 'create',
      errorCode: null,
    });
  });

  it('reveals a pedestal requested before a restart once the device reconnects', async () => {
    await openPendingPedestal();

    await reconnectWithResponse(successResponse);

    expect(screen.getByRole('img', { name: 'Film camera on a pedestal' })).toBeOnTheScreen();
    expect(services.haptics.playFeedback.mock.calls).toEqual([['lightImpact']]);
  });

  it('succeeds through Try again after the server timed out', async () => {
    const responses = [
      { status: 504, data: { code: 'cutout_timeout', message: '' } },
      successResponse,
    ];
    await openPendingPedestal();
    await reconnectWithResponse(() => responses.shift());

    await pressControl('Try again');

    expect(screen.getByRole('img', { name: 'Film camera on a pedestal' })).toBeOnTheScreen();
  });

  it('suggests Adjust when the photo has no clear subject', async () => {
    await openPendingPedestal();

    await reconnectWithResponse({ status: 422, data: { code: 'no_subject', message: '' } });

    expect(screen.getByText(/Choose Adjust and frame it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Adjust' })).toBeOnTheScreen();
  });

  it('removes the cut-out through Use original photo', async () => {
    storeExhibits(services.database, [{ ...exhibit, ...CUTOUT }]);
    await openScreen('Pedestal');

    await pressControl('Use original photo');

    expect(findExhibit(services.database, exhibit.id).cutoutFileName).toBeNull();
  });

  it('keeps the request when the second tap of a double tap reaches Use original photo', async () => {
    await openScreen('ExhibitDetail');

    await doubleTapButton(/^(Put on pedestal|Use original photo)$/);

    expect(findPedestalRequest(services.database, exhibit.id).action).toBe('create');
  });

  it('returns to the previous cut-out when an adjustment cannot be made', async () => {
    storeExhibits(services.database, [{ ...exhibit, ...CUTOUT }]);
    await openPendingPedestal();

    await pressControl('Keep the previous pedestal');

    expect(screen.getByRole('img', { name: 'Film camera on a pedestal' })).toBeOnTheScreen();
  });
});

describe('Adjust', () => {
  beforeEach(async () => {
    await openScreen('AdjustPedestal');
    // The photo is drawn 320 × 160 points.
    fireEvent(getPhoto(), 'layout', { nativeEvent: { layout: { width: 320, height: 600 } } });
    fireEvent(getPhoto(), 'load', { nativeEvent: { source: { width: 2000, height: 1000 } } });
  });

  it.each([
    ['move', { x: 0, y: 0, width: 0.75, height: 0.75 }],
    ['bottom-right', { x: 0.125, y: 0.125, width: 0.625, height: 0.5 }],
  ])('requests the region that results from the %s gesture', async (gestureId, expectedRegion) => {
    await act(async () =>
      fireGestureHandler(getByGestureTestId(gestureId), [
        { state: State.END, translationX: -40, translationY: -40 },
      ]),
    );

    await pressControl('Use this frame');

    expect(findPedestalRequest(services.database, exhibit.id).region).toEqual(expectedRegion);
  });

  it('moves the frame through an accessibility action', async () => {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveRight' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '75% wide, 75% high, 19% from the left, 13% from the top',
    });
  });
});
