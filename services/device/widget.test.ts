import { getLocales } from 'expo-localization';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { contentsByUri, resetFiles } from '@/test/support/fakeExpoFileSystem';

import { createAndroidWidget, createWidgetTaskHandler } from './androidWidget';
import { createIosWidget } from './iosWidget';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Asia/Tokyo' }],
}));
jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));
jest.mock('react-native-android-widget', () => ({
  FlexWidget: 'FlexWidget',
  SvgWidget: 'SvgWidget',
  TextWidget: 'TextWidget',
  requestWidgetUpdate: jest.fn(),
}));

const SMALL_SIZE = { width: 158, height: 158 };
const MEDIUM_SIZE = { width: 338, height: 158 };
const EMPTY_SNAPSHOT = { year: 2026, exhibitCount: 0, latestExhibit: null };
const SNAPSHOT = {
  year: 2026,
  exhibitCount: 28,
  latestExhibit: {
    number: 42,
    name: 'Cámara',
    category: 'electronics',
    media: { type: 'cutout', fileName: 'a.webp' },
  },
};

const fileStore = { getMediaUri: (fileName) => `file:///media/${fileName}` };

/** Calls components as plain functions, as the library does, and lists the props of every node. */
function listNodes(element) {
  if (!element) return [];
  if (typeof element.type === 'function') return listNodes(element.type(element.props));
  return [element.props, ...[element.props.children].flat().flatMap(listNodes)];
}

function listTexts(variants) {
  return listNodes(variants.light).flatMap(({ text }) => text ?? []);
}

async function redrawWithoutApp(widgetInfo = MEDIUM_SIZE) {
  const renderWidget = jest.fn();
  await createWidgetTaskHandler(fileStore)({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo,
    renderWidget,
  });
  return renderWidget.mock.lastCall[0];
}

async function showOnAndroid(snapshot, widgetInfo = MEDIUM_SIZE) {
  await createAndroidWidget(fileStore).showSnapshot(snapshot);
  return requestWidgetUpdate.mock.lastCall[0].renderWidget(widgetInfo);
}

beforeEach(() => {
  jest.setSystemTime(Date.parse('2026-06-15T12:00:00Z'));
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  resetFiles({ 'file:///media/a.webp': 'cutout' });
});

describe('Android widget', () => {
  it('acceptance check 12: draws the widget in Spanish on a Spanish device', async () => {
    getLocales.mockReturnValue([{ languageCode: 'es', regionCode: 'MX' }]);

    expect(listTexts(await showOnAndroid(SNAPSHOT))).toEqual([
      '28',
      'piezas en 2026',
      '＋ Añadir',
      'Última · N.º 042',
      'Cámara',
    ]);
  });

  it.each([
    ['en', 1, ['1', 'exhibit in 2026', '＋ Quick add']],
    ['es', 10000, ['10.000', 'piezas en 2026', '＋ Añadir']],
    ['ja', 1, ['1', '2026年の展示', '＋ すぐ記録']],
    ['ko', 2, ['2', '2026년의 전시품', '＋ 빠른 기록']],
    ['fr', 2, ['2', 'exhibits in 2026', '＋ Quick add']],
  ])(
    'draws the small widget for %s and a count of %d',
    async (languageCode, exhibitCount, expectedTexts) => {
      getLocales.mockReturnValue([{ languageCode }]);

      expect(listTexts(await showOnAndroid({ ...SNAPSHOT, exhibitCount }, SMALL_SIZE))).toEqual(
        expectedTexts,
      );
    },
  );

  it('invites a first exhibit before the first launch', async () => {
    expect(listTexts(await redrawWithoutApp())).toEqual([
      '0',
      'exhibits in 2026',
      '＋ Quick add',
      'Your first exhibit',
      'A place is waiting',
    ]);
  });

  it('counts from zero at the local New Year while the app is closed', async () => {
    await showOnAndroid(SNAPSHOT);
    jest.setSystemTime(Date.parse('2026-12-31T15:00:00Z'));

    expect(listTexts(await redrawWithoutApp())).toEqual([
      '0',
      'exhibits in 2027',
      '＋ Quick add',
      'Latest · No. 042',
      'Cámara',
    ]);
  });

  it('links Quick add to Capture', async () => {
    const nodes = listNodes((await showOnAndroid(SNAPSHOT)).light);

    expect(nodes.find((node) => node.accessibilityLabel === 'Quick add')).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'vitrine://capture' },
    });
  });

  it('describes its content to screen readers', async () => {
    const { light } = await showOnAndroid(SNAPSHOT);

    expect(light.props.accessibilityLabel).toBe('28 exhibits in 2026, Latest · No. 042, Cámara');
  });

  it('embeds the latest exhibit’s image', async () => {
    const { svg } = listNodes((await showOnAndroid(SNAPSHOT)).light).findLast((node) => node.svg);

    expect(svg).toContain('xlink:href="data:image/webp;base64,Y3V0b3V0"');
  });

  it.each([
    ['light', '#C9D5DA'],
    ['dark', '#29363C'],
  ])(
    'draws the %s category artwork when the image is missing',
    async (colorScheme, expectedTint) => {
      resetFiles();

      const { svg } = listNodes((await showOnAndroid(SNAPSHOT))[colorScheme]).findLast(
        (node) => node.svg,
      );

      expect(svg).toContain(`fill="${expectedTint}"`);
    },
  );
});

describe('iOS widget', () => {
  it('replaces the image in the App Group', async () => {
    contentsByUri.set('file:///group/widget-image', 'earlier image');

    await createIosWidget(fileStore).showSnapshot(SNAPSHOT);

    expect(contentsByUri.get('file:///group/widget-image')).toBe('cutout');
  });

  it('leaves nothing of a deleted exhibit in the App Group', async () => {
    const widget = createIosWidget(fileStore);
    await widget.showSnapshot(SNAPSHOT);

    await widget.showSnapshot(EMPTY_SNAPSHOT);

    expect([...contentsByUri].filter(([uri]) => uri.startsWith('file:///group/'))).toEqual([
      ['file:///group/widget-snapshot.json', '{"year":2026,"exhibitCount":0,"latestExhibit":null}'],
    ]);
  });
});
