import { fireEvent, screen } from '@testing-library/react-native';

import { storePhoto } from '@/repositories/mediaFileRepository';
import { pressControl, setSwitch } from '@/test/support/controls';
import { addTestExhibit } from '@/test/support/factories';
import { addPickedPhoto } from '@/test/support/photos';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';

const INCLUDE_SHARE_CARD = { includeHiddenElements: true };
const PRICED_INPUT = { name: 'Linen shirt', priceMinor: 96400, priceCurrency: 'USD' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openYear(inputs, year = 2026) {
  for (const input of inputs) addTestExhibit(services.database, input);
  const { navigateTo } = await renderApp(services);
  await navigateTo('YearInReview', { year });
}

async function openYearWithCard(inputs) {
  await openYear(inputs);
  fireEvent(screen.getByTestId('share-card-stage', INCLUDE_SHARE_CARD), 'layout', {
    nativeEvent: { layout: { width: 338, height: 300 } },
  });
}

async function openYearWithPhoto() {
  const photoRemoteId = await storePhoto(services, addPickedPhoto(services.fileStore));
  await openYearWithCard([{ photoRemoteId }]);
  return `${photoRemoteId}.thumbnail.jpg`;
}

function finishImageLoads(fileName) {
  for (const image of screen.getAllByTestId(fileName, INCLUDE_SHARE_CARD)) {
    fireEvent(image, 'load', { nativeEvent: { source: { width: 640, height: 480 } } });
  }
}

async function saveCatalogue() {
  await pressControl('Save catalogue');
  return services.printer.printToPdf.mock.calls[0][0];
}

describe('Year in review', () => {
  it('acceptance check 11: Share produces an image and opens the share sheet', async () => {
    await openYearWithCard([PRICED_INPUT]);

    await pressControl('Share');

    expect(services.viewCapture.capturePng.mock.calls[0][1]).toEqual({ width: 1080, height: 1920 });
    expect(services.shareSheet.sharedFiles).toEqual([
      { uri: 'memory:///temporary/capture.png', mimeType: 'image/png' },
    ]);
  });

  it('shows the count, top reason, top category and total paid', async () => {
    await openYear([PRICED_INPUT, { priceMinor: 5000, priceCurrency: 'JPY' }]);

    for (const expectedText of [
      '2 things let go,',
      'Never used',
      'Clothing',
      '$964',
      '1 item in other currencies',
    ]) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('enables Share only after the images of the card have loaded', async () => {
    const fileName = await openYearWithPhoto();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    finishImageLoads(fileName);

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('reports a failed capture', async () => {
    services.viewCapture.capturePng.mockRejectedValue(new Error('Capture failed'));
    await openYearWithCard([PRICED_INPUT]);

    await pressControl('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/The image couldn’t be made/);
  });

  it('leaves the amount off the share card when the switch is off', async () => {
    await openYear([PRICED_INPUT]);

    await setSwitch('Include the amount paid', false);

    expect(screen.queryByText('$964', INCLUDE_SHARE_CARD)).toBeNull();
  });

  it('swaps a featured exhibit', async () => {
    await openYear(['Kettle', 'Lamp', 'Scarf', 'Novel'].map((name) => ({ name })));

    await pressControl('Swap Novel');
    await pressControl('Kettle', 'radio');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Swap Kettle' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Swap Novel' })).toBeNull();
  });

  it('leads from a year without exhibits to the latest year that has some', async () => {
    await openYear([PRICED_INPUT], 2020);

    await pressControl('See 2026');

    expect(screen.getByText('1 thing let go,')).toBeOnTheScreen();
  });
});

describe('Save catalogue', () => {
  beforeEach(() => {
    services.viewCapture.capturePng.mockImplementation(async () =>
      services.fileStore.addTemporaryFile('capture.png', new Uint8Array(1)),
    );
  });

  it('opens the share sheet with the PDF', async () => {
    await openYearWithCard([PRICED_INPUT]);

    await saveCatalogue();

    expect(services.shareSheet.sharedFiles).toEqual([
      { uri: 'memory:///temporary/Vitrine-2026.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('escapes the text of the user', async () => {
    await openYearWithCard([{ name: '<script>"Tom" & {{title}}' }]);

    expect(await saveCatalogue()).toContain(
      '<b>&lt;script&gt;&quot;Tom&quot; &amp; {{title}},</b>',
    );
  });

  it('inlines photos', async () => {
    finishImageLoads(await openYearWithPhoto());

    expect(await saveCatalogue()).toContain('src="data:image/jpeg;base64,/9j/');
  });

  it('prints no price when the switch is off', async () => {
    await openYearWithCard([PRICED_INPUT]);
    await setSwitch('Include the amount paid', false);

    expect(await saveCatalogue()).not.toContain('$964');
  });
});
