import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { CameraPermissionError, mediaPicker } from './mediaPicker';

jest.mock('expo-image-picker');
jest.mock('expo-video-thumbnails', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));

function mockDecodedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/copy.${format}`, width, height });
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  ['heic', 'jpeg'],
  ['png', 'png'],
  ['webp', 'webp'],
])('converts image/%s to a %s file of the matching type', async (sourceFormat, format) => {
  mockDecodedImage(60, 40);

  const image = await mediaPicker.convertImage({
    uri: 'file:///photo',
    mime: `image/${sourceFormat}`,
  });

  expect(image).toMatchObject({ uri: `file:///cache/copy.${format}`, mime: `image/${format}` });
});

it('scales a 48-megapixel photo down by its longer side', async () => {
  const context = mockDecodedImage(6000, 8000);

  await mediaPicker.convertImage({ uri: 'file:///photo', mime: 'image/jpeg' });

  expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
});

it("crops a banner around the centre on iOS, without the system's square editor", async () => {
  const context = mockDecodedImage(1200, 1000);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo' }] });

  await mediaPicker.pickCroppedImage('library', [3, 1]);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: false }),
  );
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 300, width: 1200, height: 400 });
});

it('rejects when the camera permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  const files = mediaPicker.pickFiles({ source: 'camera', mediaType: 'images', maxCount: 1 });

  await expect(files).rejects.toThrow(CameraPermissionError);
});
