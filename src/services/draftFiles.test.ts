import { File, Paths } from 'expo-file-system';

import { draftFiles } from './draftFiles';

async function copyPickedFile(fileName) {
  const pickedFile = new File(Paths.cache, fileName);
  pickedFile.create();
  pickedFile.write('pixels');
  await draftFiles.copyFile(pickedFile.uri, fileName);
  return pickedFile;
}

it("keeps a copy after the picker's cache is cleared", async () => {
  const pickedFile = await copyPickedFile('kept.jpeg');

  pickedFile.delete();

  expect(await new File(await draftFiles.findFileUri('kept.jpeg')).text()).toBe('pixels');
  expect(await draftFiles.listFileNames()).toContain('kept.jpeg');
});

it('finds no URI for a deleted file', async () => {
  await copyPickedFile('deleted.jpeg');

  await draftFiles.deleteFile('deleted.jpeg');

  expect(await draftFiles.findFileUri('deleted.jpeg')).toBeUndefined();
});
