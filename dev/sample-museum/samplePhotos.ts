import { Asset } from 'expo-asset';

import blender from './photos/blender.jpg';
import book from './photos/book.jpg';
import camera from './photos/camera.jpg';
import lamp from './photos/lamp.jpg';
import mug from './photos/mug.jpg';
import sneaker from './photos/sneaker.jpg';
import sweater from './photos/sweater.jpg';

const SAMPLE_PHOTOS = { blender, book, camera, lamp, mug, sneaker, sweater };
export type SamplePhotoName = keyof typeof SAMPLE_PHOTOS;

export async function loadSamplePhotoUri(photoName: SamplePhotoName): Promise<string> {
  const asset = await Asset.fromModule(SAMPLE_PHOTOS[photoName]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
