import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import { buildExhibit, buildTombstone, createImage } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function uploadAndDownload(content: Buffer, variant = 'full') {
  const client = await createClient(server);
  const { photoRemoteId } = await client.addExhibitWithPhoto(content);
  const response = await client.download(photoRemoteId, variant);
  return { response, image: sharp(response.rawPayload) };
}

async function createPhotoReference() {
  const client = await createClient(server);
  const photoRemoteId = randomUUID();
  const exhibit = buildExhibit({ photoRemoteId });
  await client.push({ exhibits: [exhibit] });
  return { client, exhibit, photoRemoteId };
}

describe('an uploaded photo', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('in %s format is served as JPEG', async (format) => {
    const content = await createImage(64, 48).toFormat(format).toBuffer();

    const { response, image } = await uploadAndDownload(content);

    expect(response.headers['content-type']).toBe('image/jpeg');
    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
  });

  it.each([
    ['full', 4096, 512],
    ['thumbnail', 512, 64],
  ])('of 4800 × 600 has a %s variant of %i × %i', async (variant, width, height) => {
    const content = await createImage(4800, 600).jpeg().toBuffer();

    const { image } = await uploadAndDownload(content, variant);

    expect(await image.metadata()).toMatchObject({ width, height });
  });

  it.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [4, 'bottom left'],
    [5, 'top left'],
    [6, 'top right'],
    [7, 'bottom right'],
    [8, 'bottom left'],
  ])('with EXIF orientation %i has its first pixel at the %s', async (orientation, expected) => {
    const redMarker = {
      create: { width: 32, height: 24, channels: 3, background: 'red' },
    } as const;
    const content = await createImage(64, 48)
      .composite([{ input: redMarker, left: 0, top: 0 }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { image } = await uploadAndDownload(content);

    const redValues = await image.resize(2, 2, { fit: 'fill' }).extractChannel(0).raw().toBuffer();
    const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
    expect(corners[redValues.indexOf(Math.max(...redValues))]).toBe(expected);
  });

  it.each(['full', 'thumbnail'])(
    'has no GPS or other EXIF tags in its %s variant',
    async (variant) => {
      const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '43/1 28/1 2/1' };
      const content = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

      const { image } = await uploadAndDownload(content, variant);

      expect((await image.metadata()).exif).toBeUndefined();
    },
  );

  it('is not cacheable', async () => {
    const { response } = await uploadAndDownload(await createImage().jpeg().toBuffer());

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('POST /media', () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
  const createTruncatedJpeg = async () =>
    (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000);

  it.each([
    ['text', '415 unsupported_media_type', () => Buffer.from('text')],
    ['an SVG', '415 unsupported_media_type', () => Buffer.from(svg)],
    ['a GIF', '415 unsupported_media_type', () => createImage().gif().toBuffer()],
    ['a HEIF container', '415 unsupported_media_type', () => createImage().avif().toBuffer()],
    ['an empty file', '422 invalid_image', () => Buffer.alloc(0)],
    ['a truncated JPEG', '422 invalid_image', createTruncatedJpeg],
    ['66 megapixels', '413 image_too_large', () => createImage(11_000, 6000).jpeg().toBuffer()],
    ['25 MB and one byte', '413 payload_too_large', () => Buffer.alloc(25 * 1024 * 1024 + 1)],
  ])('answers %s labelled as JPEG with %s', async (_description, expected, createContent) => {
    const { client, photoRemoteId } = await createPhotoReference();

    expect(formatError(await client.upload(photoRemoteId, await createContent()))).toBe(expected);
  });

  const multipartType = 'multipart/form-data; boundary=b';
  const formatPartHeader = (name: string) =>
    `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.jpg"\r\n\r\n`;

  async function postRawBody(body: string | Readable, contentType = multipartType) {
    const { client, photoRemoteId } = await createPhotoReference();
    const headers = { 'content-type': contentType, 'transfer-encoding': 'chunked' };
    return client.request({ method: 'POST', url: `/media?id=${photoRemoteId}`, headers, body });
  }

  it.each([
    ['a JSON body', 'application/json', '{}'],
    ['a body without a boundary', 'multipart/form-data', 'bytes'],
    ['a body without parts', multipartType, '--b--\r\n'],
    ['a part with another name', multipartType, `${formatPartHeader('photo')}bytes\r\n--b--\r\n`],
    ['an unterminated part', multipartType, `${formatPartHeader('file')}bytes`],
  ])('answers %s with 400', async (_description, contentType, body) => {
    expect(formatError(await postRawBody(body, contentType))).toBe('400 invalid_request');
  });

  it('refuses a file whose 25 MB limit falls between two chunks', async () => {
    const chunks = [
      formatPartHeader('file'),
      Buffer.alloc(25 * 1024 * 1024),
      'excess\r\n--b--\r\n',
    ];
    const body = Readable.from(chunks).map((chunk) => sleep(20, chunk));

    expect(formatError(await postRawBody(body))).toBe('413 payload_too_large');
  });

  it('refuses an id that no exhibit references', async () => {
    const { client } = await createPhotoReference();

    expect(formatError(await client.upload(randomUUID()))).toBe('409 media_not_referenced');
  });

  it('refuses the photo of a deleted exhibit', async () => {
    const { client, exhibit, photoRemoteId } = await createPhotoReference();
    await client.push({ exhibits: [buildTombstone(exhibit)] });

    expect(formatError(await client.upload(photoRemoteId))).toBe('409 media_not_referenced');
  });
});

describe('GET /media/:id', () => {
  it('answers 404 until the photo is uploaded', async () => {
    const { client, photoRemoteId } = await createPhotoReference();

    expect(formatError(await client.download(photoRemoteId))).toBe('404 not_found');
  });

  it.each([
    ['an id that is not a UUID', '..%2Fphoto', 'full'],
    ['an unknown variant', randomUUID(), 'original'],
  ])('answers %s with 400', async (_description, id, variant) => {
    const client = await createClient(server);

    expect(formatError(await client.download(id, variant))).toBe('400 invalid_request');
  });
});
