import type { Database } from '@/database/database';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';
import {
  type CatalogueContent,
  type IllustratedExhibit,
  partitionCatalogueExhibits,
} from '@/domain/yearInReview/catalogue';
import { listRankedExhibits } from '@/repositories/yearInReviewRepository';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';

// About 200 pixels per inch in a picture 53 mm wide.
const PHOTO_EDGE_PIXELS = 480;

type CatalogueServices = Pick<Services, 'fileStore' | 'imageEncoder' | 'printer'>;

export interface CatalogueRequest {
  year: number;
  /** A temporary PNG file, which is deleted after use. */
  coverUri: string;
  /** The bundled asset of each font family. */
  fontSources: Record<string, number>;
  renderHtml: (content: CatalogueContent) => string;
}

async function consumeTemporaryFile(fileStore: FileStore, uri: string): Promise<string> {
  const base64 = await fileStore.readBase64(uri);
  fileStore.deleteTemporaryFile(uri);
  return base64;
}

async function readImage(
  { fileStore, imageEncoder }: CatalogueServices,
  exhibit: Exhibit,
): Promise<IllustratedExhibit['image']> {
  const media = selectExhibitMedia(exhibit, 'thumbnail');
  if (media === null) return null;

  const uri = fileStore.getMediaUri(media.fileName);
  if (media.type === 'cutout') return { type: 'cutout', base64: await fileStore.readBase64(uri) };

  const resizedUri = await imageEncoder.encodeJpeg(uri, PHOTO_EDGE_PIXELS);
  return { type: 'photo', base64: await consumeTemporaryFile(fileStore, resizedUri) };
}

/** Returns the URI of the PDF. Images and fonts are inlined, because iOS prints no local files. */
export async function printCatalogue(
  database: Database,
  services: CatalogueServices,
  { year, coverUri, fontSources, renderHtml }: CatalogueRequest,
): Promise<string> {
  const { fileStore, printer } = services;
  const coverBase64 = await consumeTemporaryFile(fileStore, coverUri);
  const fonts = await Promise.all(
    Object.entries(fontSources).map(async ([family, assetModule]) => ({
      family,
      base64: await fileStore.readAssetBase64(assetModule),
    })),
  );

  const [exhibits, listedExhibits] = partitionCatalogueExhibits(listRankedExhibits(database, year));
  const illustratedExhibits: IllustratedExhibit[] = [];
  // Sequential, so that one decoded photo is in memory at a time.
  for (const exhibit of exhibits) {
    // An exhibit whose file is unreadable is printed with its category artwork.
    const image = await readImage(services, exhibit).catch(() => null);
    illustratedExhibits.push({ exhibit, image });
  }

  const html = renderHtml({ coverBase64, fonts, illustratedExhibits, listedExhibits });
  return printer.printToPdf(html, `Vitrine-${year}.pdf`);
}
