import { NoSuchKey, S3 } from '@aws-sdk/client-s3';

import type { MediaStore } from './mediaStore.js';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Config): S3 {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Many S3-compatible servers support neither bucket subdomains nor trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3MediaStore(config: S3Config): MediaStore {
  const client = createS3Client(config);
  return {
    async writeFile(key, content): Promise<void> {
      await client.putObject({ Bucket: config.bucket, Key: key, Body: content });
    },
    async readFile(key): Promise<Buffer | undefined> {
      try {
        const { Body: body } = await client.getObject({ Bucket: config.bucket, Key: key });
        return body && Buffer.from(await body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async deleteFile(key): Promise<void> {
      await client.deleteObject({ Bucket: config.bucket, Key: key });
    },
  };
}
