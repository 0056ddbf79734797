import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoFiles, PhotoSource } from '../deviceServices';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Built on each use: iOS moves the document directory when the app is updated. */
function getPhotoFile(photoId: string): File {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return new File(directory, `${photoId}.jpg`);
}

async function downsizePhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The decoded bitmaps are native memory, which the garbage collector would free too late.
  image.release();
  context.release();
  return saved.uri;
}

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync()
      : await ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: true,
          selectionLimit: maxCount,
        });
  const uris = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const asset of assets?.slice(0, maxCount) ?? []) uris.push(await downsizePhoto(asset));
  return uris;
}

export const photoFiles: PhotoFiles = {
  pickPhotos,
  storePhoto: (photoId, temporaryUri) => new File(temporaryUri).move(getPhotoFile(photoId)),
  getPhotoUri: (photoId) => Promise.resolve(getPhotoFile(photoId).uri),
  // expo/fetch reads a multipart file through its `name`, `type` and `bytes()`, and has no support
  // for React Native's `{ uri }` parts. It would report a missing file as a network failure.
  readPhoto: (photoId) => {
    const file = getPhotoFile(photoId);
    return Promise.resolve(file.exists ? file : null);
  },
  deletePhoto: (photoId) => {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
  clearCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
