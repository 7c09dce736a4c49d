import { Directory, File, Paths } from 'expo-file-system';
import { createNativePhotoStore } from './photo-store';

// These tests run the library's JavaScript on the in-memory file system that it ships for Jest.
const KEY = { userId: 'user', photoId: 'photo' };
const photoStore = createNativePhotoStore();

function createFile(directory = Paths.cache): File {
  const file = new File(directory, 'picked.jpg');
  file.create({ overwrite: true });
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await photoStore.deleteAll(KEY.userId);
});

it('moves a saved photo from the cache to the document directory', async () => {
  const source = createFile();

  const uri = await photoStore.save(KEY, source.uri);

  expect(uri).toBe(`${Paths.document.uri}photos/user/photo.jpg`);
  expect(await photoStore.getUri(KEY)).toBe(uri);
  expect(source.exists).toBe(false);
});

it('stores nothing when a download is interrupted', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('Connection reset');
  });

  await expect(photoStore.download(KEY, 'https://example.com/photo', {})).rejects.toThrow('Connection reset');

  expect(await photoStore.getUri(KEY)).toBeNull();
});

it('deletes all photos of a user', async () => {
  await photoStore.save(KEY, createFile().uri);

  await photoStore.deleteAll(KEY.userId);

  expect(await photoStore.getUri(KEY)).toBeNull();
});

it('deletes converted photos that were never saved', async () => {
  const directory = new Directory(Paths.cache, 'ImageManipulator');
  directory.create();
  const file = createFile(directory);

  await photoStore.deleteAll(KEY.userId);

  expect(file.exists).toBe(false);
});

it('deletes a temporary file only inside the cache', async () => {
  const files = [createFile(Paths.cache), createFile(Paths.document)];

  for (const file of files) await photoStore.deleteTemporaryFile(file.uri);

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
