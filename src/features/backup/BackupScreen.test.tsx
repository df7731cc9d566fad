import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { unzip, zip } from 'react-native-zip-archive';

import { draftFiles } from '@/services/draftFiles';
import { fileSystem } from '@/services/fileSystem';
import { zipArchiver } from '@/services/zipArchiver';
import { saveDraft } from '@/storage/drafts';
import { deleteExportFiles } from '@/storage/exportFiles';
import { buildErrorResponse } from '@/testing/FakeBackend';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { BackupScreen } from './BackupScreen';

const mockIsFocused = jest.fn();
jest.mock('expo-router', () => ({ useNavigation: () => ({ isFocused: mockIsFocused }) }));
jest.mock('react-native-zip-archive', () => ({ zip: jest.fn(), unzip: jest.fn() }));

const SERVER_ZIP = zipSync({ 'index.html': strToU8('<p>My posts</p>') });
const READY_BACKUP = {
  status: 'ready',
  mediaCount: 0,
  processedMediaCount: 0,
  missingMediaCount: 0,
  missingParts: [],
  sizeBytes: SERVER_ZIP.length,
  createdAt: '2027-01-02T10:00:00.000Z',
};

function listFiles(directory) {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

function listCachedFileNames() {
  return listFiles(Paths.cache).map(({ name }) => name);
}

function writeFile(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Writes `byteCount` bytes in place, as Android does, and then runs `finishDownload`. */
function stubDownload(byteCount, finishDownload = async () => undefined) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, options) => {
    writeFile(file, SERVER_ZIP.slice(0, byteCount));
    options.onProgress({ bytesWritten: byteCount });
    await finishDownload(options.signal);
    return file;
  });
}

beforeEach(() => {
  deleteExportFiles(fileSystem, TEST_ACCOUNT.did);
  mockIsFocused.mockReturnValue(true);
  stubDownload(SERVER_ZIP.length);
  unzip.mockImplementation(async (zipUri, directoryUri) => {
    for (const [path, bytes] of Object.entries(unzipSync(new File(zipUri).bytesSync()))) {
      writeFile(new File(directoryUri, path), bytes);
    }
  });
  zip.mockImplementation(async (directoryUri, zipUri) => {
    const entries = listFiles(new Directory(directoryUri)).map((file) => [
      file.uri.replace(`${directoryUri}/`, ''),
      file.bytesSync(),
    ]);
    writeFile(new File(zipUri), zipSync(Object.fromEntries(entries)));
  });
});

async function renderBackupScreen(backupFields = {}) {
  const shareFile = jest.fn(async () => undefined);
  const { backend, services } = await signInTestAccount({
    fileSystem,
    zipArchiver,
    draftFiles,
    share: { shareFile },
  });
  backend.setHandler('GET /backup', () => null);
  backend.setHandler('POST /backup', () => {
    backend.setHandler('GET /backup', () => READY_BACKUP);
    return { ...READY_BACKUP, ...backupFields };
  });
  backend.setHandler('DELETE /backup', () => undefined);
  renderWithAccount(<BackupScreen />, services);
  return { backend, shareFile };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function readSharedZip(shareFile) {
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const entries = Object.entries(unzipSync(new File(shareFile.mock.lastCall[0].uri).bytesSync()));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

describe('a successful export', () => {
  it("shares the server's files with the device's drafts and settings", async () => {
    const { shareFile } = await renderBackupScreen();
    writeFile(new File(Paths.document, 'drafts', 'fern.jpg'), 'pixels');
    const posts = [{ text: 'Unsent thought', media: [{ fileName: 'fern.jpg' }] }];
    await saveDraft({ id: 'draft-1', accountDid: TEST_ACCOUNT.did, posts });

    await pressButton('Export');

    const files = await readSharedZip(shareFile);
    expect(files).toEqual({
      'index.html': '<p>My posts</p>',
      'dogear/drafts.json': expect.stringContaining('Unsent thought'),
      'dogear/draft-media/fern.jpg': 'pixels',
      'dogear/settings.json': expect.stringContaining('"themeMode": "system"'),
    });
  });

  it('includes no token', async () => {
    const { shareFile } = await renderBackupScreen();

    await pressButton('Export');

    const files = await readSharedZip(shareFile);
    expect(JSON.stringify(files)).not.toMatch(/access-1|refresh-1/);
  });

  it('leaves only the complete file, on the device and nowhere else', async () => {
    const { backend } = await renderBackupScreen();

    await pressButton('Export');

    await screen.findByText('Your backup is ready');
    expect(listCachedFileNames()).toEqual(['dogear-robin.test-2027-01-02.zip']);
    expect(backend.getRequests('DELETE /backup')).toHaveLength(1);
  });

  it('names what the backup lacks', async () => {
    await renderBackupScreen({ missingParts: ['chats'], missingMediaCount: 2 });

    await pressButton('Export');

    expect(await screen.findByText(/Your chats are left out/)).toBeOnTheScreen();
    expect(screen.getByText(/no longer has 2 media files/)).toBeOnTheScreen();
  });

  it('completes after a failed poll', async () => {
    const { backend } = await renderBackupScreen({ status: 'collecting', mediaCount: 8 });
    await pressButton('Export');
    await screen.findByText('Collecting 0 of 8 media files');

    const responses = [buildErrorResponse(502, 'UPSTREAM_UNAVAILABLE'), READY_BACKUP];
    backend.setHandler('GET /backup', () => responses.shift());

    expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
  });

  it('shows a toast instead of the share sheet if the user has left the screen', async () => {
    const { shareFile } = await renderBackupScreen();
    mockIsFocused.mockReturnValue(false);

    await pressButton('Export');

    expect(await screen.findByText('Your backup is ready.')).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });
});

describe('an interrupted export', () => {
  const rejectDownload = () => Promise.reject(new Error('Connection lost'));

  it.each([0, 1, 60, SERVER_ZIP.length])(
    'leaves no file if the download fails after %i bytes',
    async (byteCount) => {
      await renderBackupScreen();
      stubDownload(byteCount, rejectDownload);

      await pressButton('Export');

      await screen.findByText(/The download was interrupted/);
      expect(listCachedFileNames()).toEqual([]);
    },
  );

  it('leaves no file if the download ends early without an error', async () => {
    await renderBackupScreen();
    stubDownload(SERVER_ZIP.length - 1);

    await pressButton('Export');

    await screen.findByText(/The download was interrupted/);
    expect(listCachedFileNames()).toEqual([]);
  });

  it('leaves no file if zipping fails', async () => {
    await renderBackupScreen();
    zip.mockImplementation(async (_directoryUri, zipUri) => {
      writeFile(new File(zipUri), 'PK');
      throw new Error('No space left on device');
    });

    await pressButton('Export');

    await screen.findByText("Your backup didn't finish");
    expect(listCachedFileNames()).toEqual([]);
  });

  it('leaves no file on the device or the server when cancelled', async () => {
    const { backend } = await renderBackupScreen();
    stubDownload(
      60,
      (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await pressButton('Export');
    await screen.findByText(/^Downloading/);

    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Export' });
    expect(listCachedFileNames()).toEqual([]);
    expect(backend.getRequests('DELETE /backup')).toHaveLength(1);
  });

  it('downloads the same backup on a retry, without collecting it again', async () => {
    const { backend } = await renderBackupScreen();
    stubDownload(SERVER_ZIP.length).mockImplementationOnce(rejectDownload);
    await pressButton('Export');

    await pressButton('Try again');

    await screen.findByText('Your backup is ready');
    expect(backend.getRequests('POST /backup')).toHaveLength(1);
  });

  it('offers the backup that the server finished while the app was closed', async () => {
    const { backend } = await renderBackupScreen();
    backend.setHandler('GET /backup', () => READY_BACKUP);
    await pressButton('Export');

    await pressButton('Download it');

    await screen.findByText('Your backup is ready');
    expect(backend.getRequests('POST /backup')).toEqual([]);
  });

  it('reports insufficient storage', async () => {
    await renderBackupScreen({ sizeBytes: Paths.availableDiskSpace });

    await pressButton('Export');

    expect(await screen.findByText(/isn't enough room/)).toBeOnTheScreen();
  });
});
