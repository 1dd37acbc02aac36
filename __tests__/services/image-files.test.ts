import { createImageFiles } from '@/services/image-files';

const mockFiles = new Map();

jest.mock('@/services/create-id', () => ({ createId: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris = () => [...mockFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.listUris().length > 0;
    }
    create = () => mockFiles.set(this.uri, '');
    write = (content, { encoding }) => mockFiles.set(this.uri, Buffer.from(content, encoding).toString());
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'document', cache: 'cache' } };
});

const imageFiles = createImageFiles();

beforeEach(() => mockFiles.clear());

test('a photo is a file under the document directory until it is deleted', async () => {
  const imagePath = await imageFiles.saveImage(btoa('pixels'));
  expect(await imageFiles.getImageUri(imagePath)).toBe(`document/${imagePath}`);
  expect(mockFiles.get(`document/${imagePath}`)).toBe('pixels');
  await imageFiles.deleteImage(imagePath);
  await imageFiles.deleteImage(imagePath);
  expect(await imageFiles.getImageUri(imagePath)).toBeUndefined();
});

test('a path outside the image directory is neither shown nor deleted', async () => {
  mockFiles.set('document/other.jpg', '');
  await imageFiles.deleteImage('other.jpg');
  expect(await imageFiles.getImageUri('other.jpg')).toBeUndefined();
  expect(mockFiles.size).toBe(1);
});

test('deleting all images also removes the cached copies, and nothing else', async () => {
  await imageFiles.saveImage(btoa('pixels'));
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator', 'fonts'])
    mockFiles.set(`cache/${name}/file`, '');
  await imageFiles.deleteAllImages();
  await imageFiles.deleteAllImages();
  expect([...mockFiles.keys()]).toEqual(['cache/fonts/file']);
});
