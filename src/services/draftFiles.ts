import { Directory, File, Paths } from 'expo-file-system';

/**
 * The media of drafts, kept where the system does not purge it. A draft stores file names, because
 * the path of the app's directory changes with each update on iOS.
 */
export interface DraftFiles {
  /** Returns the size of the copy. */
  copyFile(sourceUri: string, fileName: string): Promise<{ sizeBytes: number }>;
  /** Returns undefined if the file does not exist. */
  findFileUri(fileName: string): Promise<string | undefined>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'drafts');
  directory.create({ idempotent: true });
  return directory;
}

export const draftFiles: DraftFiles = {
  async copyFile(sourceUri, fileName) {
    const copy = new File(openDirectory(), fileName);
    await new File(sourceUri).copy(copy);
    return { sizeBytes: copy.size };
  },

  async findFileUri(fileName) {
    const file = new File(openDirectory(), fileName);
    return file.exists ? file.uri : undefined;
  },

  async listFileNames() {
    return openDirectory()
      .list()
      .map(({ name }) => name);
  },

  async deleteFile(fileName) {
    const file = new File(openDirectory(), fileName);
    if (file.exists) file.delete();
  },
};
