import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createBackgroundRemover } from '../../src/modules/pedestal/remover/backgroundRemover.js';
import { createClient, formatError } from '../support/client.js';
import { setUpTestServer } from '../support/testServer.js';
import { bookPhoto, decodeImage, drawImage, drawRectangle, getAlpha } from './images.js';
import { type Client, postPedestal } from './requests.js';

const backgroundRemover = createBackgroundRemover();
const server = setUpTestServer({ backgroundRemover });
afterAll(() => backgroundRemover.close());

/** Matches within 5 pixels, because inference results differ slightly between processors. */
function matchSize(width: number, height: number) {
  return { width: expect.closeTo(width, -1), height: expect.closeTo(height, -1) };
}

describe('the cut-out of a book on a table', () => {
  let client: Client;
  let cutoutId: string;
  let cutout: Buffer;

  beforeAll(async () => {
    client = await createClient(server);
    const exhibit = await client.addExhibitWithPhoto(bookPhoto);
    cutoutId = await client.createPedestal(exhibit.id);
    cutout = (await client.download(cutoutId)).rawPayload;
  });

  it('acceptance check 8: is opaque on the book and transparent beside it', async () => {
    const image = await decodeImage(cutout);

    expect([getAlpha(image, 250, 400), getAlpha(image, 5, 5)]).toEqual([255, 0]);
  });

  it('is a WebP of the size of the book', async () => {
    expect(await sharp(cutout).metadata()).toMatchObject({
      format: 'webp',
      ...matchSize(534, 764),
    });
  });

  it('has an opaque pixel in its last row', async () => {
    const image = await decodeImage(cutout);

    const lastRow = Array.from({ length: image.width }, (_, x) =>
      getAlpha(image, x, image.height - 1),
    );

    expect(Math.max(...lastRow)).toBeGreaterThanOrEqual(128);
  });

  it('has a transparent thumbnail of 512 pixels', async () => {
    const { rawPayload } = await client.download(cutoutId, 'thumbnail');

    expect(await sharp(rawPayload).metadata()).toMatchObject({ height: 512, hasAlpha: true });
  });
});

it('answers 422 no_subject for a blank wall', async () => {
  const client = await createClient(server);
  const wall = drawImage(`
    <radialGradient id="light"><stop stop-color="#eee8dc"/><stop offset="1" stop-color="#cfc8ba"/></radialGradient>
    ${drawRectangle(-200, -200, 1000, 1000, 'url(#light)')}`);
  const exhibit = await client.addExhibitWithPhoto(await wall.jpeg().toBuffer());

  expect(formatError(await postPedestal(client, exhibit.id))).toBe('422 no_subject');
});

describe('a region', () => {
  const twoBalls = drawImage(`
    <circle cx="200" cy="200" r="150" fill="navy"/>
    <circle cx="480" cy="480" r="80" fill="darkred"/>`);

  it('selects the object that it frames tightly', async () => {
    const client = await createClient(server);
    const exhibit = await client.addExhibitWithPhoto(await twoBalls.clone().jpeg().toBuffer());
    const region = { x: 0.625, y: 0.625, width: 0.25, height: 0.25 };

    const response = await postPedestal(client, exhibit.id, { region });

    const { rawPayload } = await client.download(response.json().cutoutRemoteId);
    expect(await sharp(rawPayload).metadata()).toMatchObject(matchSize(160, 160));
  });

  it('refers to the upright photo when the file has an EXIF orientation', async () => {
    const photo = await twoBalls.clone().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const region = { x: 0.1, y: 0.6, width: 0.3, height: 0.3 };

    const { full } = await backgroundRemover.removeBackground(photo, region);

    expect(await sharp(full).metadata()).toMatchObject(matchSize(160, 160));
  });
});
