import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { createUploadPart, pickPhotos, scaleToJpeg } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///photo.heic', width: 800, height: 600 };

function mockManipulator() {
  const image = { saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('a cancelled picker gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos({ limit: 6 })).toEqual([]);
});

test('photos past the limit are dropped', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO, PHOTO, PHOTO] });

  expect(await pickPhotos({ limit: 2 })).toEqual([PHOTO, PHOTO]);
});

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('a photo of %d by %d is scaled by its longer side', async (width, height, expected) => {
  const { context } = mockManipulator();

  await scaleToJpeg({ ...PHOTO, width, height });

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('a small photo is converted to JPEG without being enlarged', async () => {
  const { context, image } = mockManipulator();

  await scaleToJpeg(PHOTO);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test("React Native's FormData sends the upload part as a JPEG file", async () => {
  const form = new NativeFormData();

  form.append('file', await createUploadPart({ uri: 'file:///scaled.jpg' }));

  expect(form.getParts()[0]).toMatchObject({
    uri: 'file:///scaled.jpg',
    headers: {
      'content-type': 'image/jpeg',
      'content-disposition': expect.stringContaining('filename="photo.jpg"'),
    },
  });
});
