import type { FastifyRequest } from 'fastify';

import { ApiError } from '../../errors.js';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_FRAMING_BYTES = 16 * 1024;

function throwTooLarge(): never {
  throw new ApiError('payload_too_large', `Expected a file of at most ${MAX_FILE_BYTES} bytes`);
}

function throwMalformed(cause: unknown): never {
  throw new ApiError('invalid_request', 'Malformed multipart/form-data body', { cause });
}

/** Returns the content of the request's part named "file". */
export async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  const declaredByteCount = Number(request.headers['content-length']);
  if (declaredByteCount > MAX_FILE_BYTES + MAX_FRAMING_BYTES) throwTooLarge();

  // throwFileSizeLimit misses a limit that falls between two chunks; `truncated` does not.
  const options = { limits: { fileSize: MAX_FILE_BYTES, parts: 1 }, throwFileSizeLimit: false };
  const part = await request.file(options).catch(throwMalformed);
  if (part?.fieldname !== 'file') {
    throw new ApiError('invalid_request', 'Expected one file part named "file"');
  }
  const content = await part.toBuffer().catch(throwMalformed);
  if (part.file.truncated) throwTooLarge();
  return content;
}
