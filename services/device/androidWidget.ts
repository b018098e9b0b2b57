import { Mutex } from 'async-mutex';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { requestWidgetUpdate, type WidgetTaskHandler } from 'react-native-android-widget';

import { getYear } from '@/domain/dates/calendarDate';
import { getLocalTime } from '@/domain/dates/localTime';
import type { ExhibitMedia } from '@/domain/exhibits/exhibitMedia';
import { resolveLocale } from '@/domain/locale/locale';
import {
  resolveSnapshot,
  type WidgetSnapshot,
  widgetSnapshotSchema,
} from '@/domain/widget/widgetSnapshot';
import { reportError } from '@/lib/reportError';
import { renderMuseumWidget, type WidgetContent } from '@/widgets/MuseumWidget';
import { WIDGET_NAMES } from '@/widgets/widgetConfig';

import type { FileStore } from '../fileStore';
import type { Widget } from '../widget';
import { readTimeZone } from './clock';

function getSnapshotFile(): File {
  return new File(Paths.document, 'widget-snapshot.json');
}

function readSnapshot(): WidgetSnapshot | null {
  const file = getSnapshotFile();
  if (!file.exists) return null;
  try {
    return widgetSnapshotSchema.parse(JSON.parse(file.textSync()));
  } catch (error) {
    reportError(error);
    return null;
  }
}

async function readImageUri(fileStore: FileStore, media: ExhibitMedia): Promise<string | null> {
  const file = new File(fileStore.getMediaUri(media.fileName));
  return file.exists ? `data:${file.type};base64,${await file.base64()}` : null;
}

async function readContent(fileStore: FileStore): Promise<WidgetContent> {
  const today = getLocalTime(Date.now(), readTimeZone()).date;
  const snapshot = resolveSnapshot(readSnapshot(), getYear(today));
  const media = snapshot.latestExhibit?.media;
  return {
    snapshot,
    localeTag: resolveLocale(getLocales()).localeTag,
    imageUri: media ? await readImageUri(fileStore, media) : null,
  };
}

/** Android runs the handler without the app's screens or database. */
export function createWidgetTaskHandler(fileStore: FileStore): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderMuseumWidget(await readContent(fileStore), widgetInfo));
  };
}

export function createAndroidWidget(fileStore: FileStore): Widget {
  // Without the lock, an update that reads an image could overwrite a later one that has none.
  const mutex = new Mutex();
  return {
    showSnapshot: (snapshot) =>
      mutex.runExclusive(async () => {
        getSnapshotFile().write(JSON.stringify(snapshot));
        const content = await readContent(fileStore);
        for (const widgetName of Object.values(WIDGET_NAMES)) {
          await requestWidgetUpdate({
            widgetName,
            renderWidget: (widgetInfo) => renderMuseumWidget(content, widgetInfo),
          });
        }
      }),
  };
}
