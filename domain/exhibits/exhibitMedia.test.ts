import { selectExhibitMedia } from './exhibitMedia';

const PHOTO_FILES = { photoFileName: 'full.jpg', photoThumbnailFileName: 'thumbnail.jpg' };

describe('selectExhibitMedia', () => {
  it.each([
    [
      'the requested variant',
      PHOTO_FILES,
      'thumbnail',
      { type: 'photo', fileName: 'thumbnail.jpg' },
    ],
    [
      'the thumbnail until the full photo is downloaded',
      { ...PHOTO_FILES, photoFileName: null },
      'full',
      { type: 'photo', fileName: 'thumbnail.jpg' },
    ],
    [
      'the cut-out before the photo',
      { ...PHOTO_FILES, cutoutThumbnailFileName: 'thumbnail.webp' },
      'full',
      { type: 'cutout', fileName: 'thumbnail.webp' },
    ],
    ['null without files', {}, 'full', null],
  ])('returns %s', (_name, files, variant, expectedMedia) => {
    expect(selectExhibitMedia(files, variant)).toEqual(expectedMedia);
  });
});
