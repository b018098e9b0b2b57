import type { BackgroundRemover } from '../src/modules/pedestal/remover/backgroundRemover.js';

const content = Buffer.from('cut-out');

/** For tools and tests that build the app but do not need the model's child process. */
export const fakeBackgroundRemover: BackgroundRemover = {
  removeBackground: async () => ({ contentType: 'image/webp', full: content, thumbnail: content }),
  close: async () => {},
};
