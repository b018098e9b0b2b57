import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { createDiskMediaStore } from '../../src/modules/media/diskMediaStore.js';
import type { MediaStore } from '../../src/modules/media/mediaStore.js';
import { createS3Client, createS3MediaStore } from '../../src/modules/media/s3MediaStore.js';

async function openDiskStore() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrine-media-'));
  const close = () => fs.rm(directory, { recursive: true });
  return { store: createDiskMediaStore(directory), close };
}

async function openS3Store(endpoint: string) {
  const config = {
    endpoint,
    region: 'us-east-1',
    bucket: `vitrine-test-${randomUUID()}`,
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? 'test',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? 'test',
  };
  const client = createS3Client(config);
  await client.createBucket({ Bucket: config.bucket });
  const close = async () => {
    await client.deleteBucket({ Bucket: config.bucket });
  };
  return { store: createS3MediaStore(config), close };
}

const implementations = [{ name: 'disk', openStore: openDiskStore }];
const s3Endpoint = process.env.TEST_S3_ENDPOINT;
if (s3Endpoint) implementations.push({ name: 'S3', openStore: () => openS3Store(s3Endpoint) });

describe.each(implementations)('the $name media store', ({ openStore }) => {
  const [key, siblingKey] = ['owner/photo.full', 'owner/photo.thumbnail'];
  let store: MediaStore;
  let close: () => Promise<void>;

  beforeAll(async () => {
    ({ store, close } = await openStore());
  });
  afterEach(() => Promise.all([store.deleteFile(key), store.deleteFile(siblingKey)]));
  afterAll(() => close());

  it('reads back 6 MB of binary content', async () => {
    const content = randomBytes(6 * 1024 * 1024);

    await store.writeFile(key, content);

    expect((await store.readFile(key))?.equals(content)).toBe(true);
  });

  it('returns undefined for a missing file', async () => {
    expect(await store.readFile('unknown/photo.full')).toBeUndefined();
  });

  it('deletes only the named file', async () => {
    await store.writeFile(key, Buffer.from('full'));
    await store.writeFile(siblingKey, Buffer.from('thumbnail'));

    await store.deleteFile(key);

    expect(await store.readFile(key)).toBeUndefined();
    expect(await store.readFile(siblingKey)).toEqual(Buffer.from('thumbnail'));
  });

  it('deletes a missing file without an error', async () => {
    await expect(store.deleteFile('unknown/photo.full')).resolves.toBeUndefined();
  });
});
