import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export type ImageFiles = { deleteAllImages(): Promise<void> };

export function createImageFiles(): ImageFiles {
  return {
    async deleteAllImages() {
      if (Platform.OS === 'web') return;
      const directory = new Directory(Paths.document, 'images');
      if (directory.exists) directory.delete();
    },
  };
}
