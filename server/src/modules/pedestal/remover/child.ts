import sharp from 'sharp';

import { encodeCutout } from '../cutout/encodeCutout.js';
import { loadModel } from '../cutout/model.js';
import { segmentPhoto } from '../cutout/segmentPhoto.js';
import type { CutoutRequest, CutoutResponse, CutoutResult } from './messages.js';

// The IPC channel closes however the parent ends, including by SIGKILL.
process.on('disconnect', () => process.exit());

const threadCount = Number(process.argv[2]);
sharp.concurrency(threadCount);
// No photo is decoded twice, so the operation cache would only retain memory.
sharp.cache(false);
const model = await loadModel(threadCount);

async function createCutout({ photo, region }: CutoutRequest): Promise<CutoutResult> {
  try {
    const { image, hasSubject } = await segmentPhoto(model, photo, region);
    if (!hasSubject) return { status: 'no_subject' };
    return { status: 'ready', cutout: await encodeCutout(image) };
  } catch (error) {
    return { status: 'failed', error };
  }
}

async function handleRequest(request: CutoutRequest): Promise<void> {
  const result = await createCutout(request);
  const response: CutoutResponse = { result, peakMemoryKb: process.resourceUsage().maxRSS };
  process.send?.(response);
}

// Node buffers a request that arrives while the model loads until this listener exists.
process.on('message', (request: CutoutRequest) => void handleRequest(request));
