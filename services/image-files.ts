import { Directory, File, Paths } from 'expo-file-system';
import { toUint8Array } from 'js-base64';
import { Platform } from 'react-native';

import { createId } from './create-id';

export type ImageFiles = {
  /** Stores a JPEG and returns its `imagePath`. */
  saveImage(imageBase64: string): Promise<string>;
  /** Returns a URI for `<Image>`, or undefined when the image does not exist on this device. */
  getImageUri(imagePath: string): Promise<string | undefined>;
  deleteImage(imagePath: string): Promise<void>;
  deleteAllImages(): Promise<void>;
};

const IMAGE_DIRECTORY = 'images';
/** The cache subdirectories in which expo-camera, expo-image-picker and expo-image-manipulator write. */
const CACHE_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator'];
const BROWSER_CACHE_NAME = 'pizarron-images';

const createImagePath = () => `${IMAGE_DIRECTORY}/${createId()}.jpg`;

function createDeviceImageFiles(): ImageFiles {
  /** An `imagePath` can come from a backup file, so only the form that `createImagePath` returns is resolved. */
  function findFile(imagePath: string): File | undefined {
    if (!new RegExp(`^${IMAGE_DIRECTORY}/[\\w-]+\\.jpg$`).test(imagePath)) return undefined;
    const file = new File(Paths.document, imagePath);
    return file.exists ? file : undefined;
  }

  return {
    async saveImage(imageBase64) {
      const imagePath = createImagePath();
      const file = new File(Paths.document, imagePath);
      file.create({ intermediates: true });
      file.write(imageBase64, { encoding: 'base64' });
      return imagePath;
    },
    getImageUri: async (imagePath) => findFile(imagePath)?.uri,
    deleteImage: async (imagePath) => findFile(imagePath)?.delete(),
    async deleteAllImages() {
      const cacheDirectories = CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
      for (const directory of [new Directory(Paths.document, IMAGE_DIRECTORY), ...cacheDirectories]) {
        if (directory.exists) directory.delete();
      }
    },
  };
}

function createBrowserImageFiles(): ImageFiles {
  const openCache = () => caches.open(BROWSER_CACHE_NAME);
  return {
    async saveImage(imageBase64) {
      const imagePath = createImagePath();
      const blob = new Blob([Uint8Array.from(toUint8Array(imageBase64))], { type: 'image/jpeg' });
      await (await openCache()).put(`/${imagePath}`, new Response(blob));
      return imagePath;
    },
    async getImageUri(imagePath) {
      const response = await caches.match(`/${imagePath}`, { cacheName: BROWSER_CACHE_NAME });
      return response && URL.createObjectURL(await response.blob());
    },
    deleteImage: async (imagePath) => void (await (await openCache()).delete(`/${imagePath}`)),
    deleteAllImages: async () => void (await caches.delete(BROWSER_CACHE_NAME)),
  };
}

/** Stores photos under the document directory on a phone, and with the Cache API in a browser. */
export function createImageFiles(): ImageFiles {
  return Platform.OS === 'web' ? createBrowserImageFiles() : createDeviceImageFiles();
}
