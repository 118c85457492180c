import { act, renderHook } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { PlatformProvider } from '../../platform';
import { createUpload } from './api';
import { usePhotoUploads } from './usePhotoUploads';

jest.mock('./api');

/** The requests in the order that they started. Each stays pending until a test settles it. */
let requests;

beforeEach(() => {
  requests = [];
  createUpload.mockImplementation(
    (part, options) =>
      new Promise((resolve, reject) => requests.push({ resolve, reject, ...options })),
  );
});

function renderUploads({ pickedCount = 1, photoService, ...options } = {}) {
  const photos = {
    pickPhotos: async () => Array.from({ length: pickedCount }, () => ({ uri: 'file:///a.heic' })),
    scaleToJpeg: async (photo) => photo,
    createUploadPart: async (photo) => photo,
    ...photoService,
  };
  const wrapper = ({ children }) => (
    <PlatformProvider platform={{ photos }}>{children}</PlatformProvider>
  );
  return renderHook(() => usePhotoUploads({ maxCount: 6, ...options }), { wrapper }).result;
}

const pickPhotos = (uploads) => act(() => uploads.current.addPhotos());
const finishRequest = (index, url) => act(async () => requests[index].resolve({ url }));
const failRequest = (index) => act(async () => requests[index].reject(new ApiError({})));

test('photos keep the order in which they were picked, whichever arrives first', async () => {
  const uploads = renderUploads({ pickedCount: 2 });
  await pickPhotos(uploads);

  await finishRequest(1, 'second.jpg');
  await finishRequest(0, 'first.jpg');

  expect(uploads.current.photoUrls).toEqual(['first.jpg', 'second.jpg']);
});

test('an upload reports its progress', async () => {
  const uploads = renderUploads();
  await pickPhotos(uploads);

  act(() => requests[0].onProgress(0.4));

  expect(uploads.current.photos[0]).toMatchObject({ status: 'uploading', progress: 0.4 });
});

test('a failed upload is left out of the URLs and does not count as uploading', async () => {
  const uploads = renderUploads({ pickedCount: 2 });
  await pickPhotos(uploads);

  await failRequest(0);
  await finishRequest(1, 'second.jpg');

  expect(uploads.current).toMatchObject({
    photoUrls: ['second.jpg'],
    failedCount: 1,
    isUploading: false,
  });
});

test('a successful retry clears the error', async () => {
  const uploads = renderUploads();
  await pickPhotos(uploads);
  await failRequest(0);

  await act(async () => void uploads.current.retryPhoto(uploads.current.photos[0]));
  await finishRequest(1, 'retried.jpg');

  expect(uploads.current).toMatchObject({ photoUrls: ['retried.jpg'], errorMessage: undefined });
});

test('removing a photo aborts its upload', async () => {
  const uploads = renderUploads();
  await pickPhotos(uploads);

  act(() => uploads.current.removePhoto(uploads.current.photos[0]));

  expect(requests[0].signal.aborted).toBe(true);
  expect(uploads.current.photos).toEqual([]);
});

test('the chosen cover moves to the front and is an unsaved change', () => {
  const uploads = renderUploads({ initialPhotos: [{ url: 'a' }, { url: 'b' }, { url: 'c' }] });

  act(() => uploads.current.setCover(uploads.current.photos[2]));

  expect(uploads.current).toMatchObject({ photoUrls: ['c', 'a', 'b'], isDirty: true });
});

test('photos past the limit are dropped when the picker returns too many', async () => {
  const uploads = renderUploads({ initialPhotos: [{ url: 'a' }], pickedCount: 9 });

  await pickPhotos(uploads);

  expect(uploads.current.photos).toHaveLength(6);
});

test('picking replaces the photo of a single-photo field', async () => {
  const uploads = renderUploads({ initialPhotos: [{ url: 'old.jpg' }], maxCount: 1 });

  await pickPhotos(uploads);
  await finishRequest(0, 'new.jpg');

  expect(uploads.current.photoUrls).toEqual(['new.jpg']);
});

test('cancelling the picker keeps the current photo', async () => {
  const initialPhotos = [{ url: 'old.jpg' }];
  const uploads = renderUploads({ initialPhotos, maxCount: 1, pickedCount: 0 });

  await pickPhotos(uploads);

  expect(uploads.current).toMatchObject({ photoUrls: ['old.jpg'], isDirty: false });
});

test('a photo that the phone cannot convert fails with a plain message', async () => {
  const scaleToJpeg = () => Promise.reject(new Error('ERR_IMAGE_DECODE'));
  const uploads = renderUploads({ photoService: { scaleToJpeg } });

  await pickPhotos(uploads);

  expect(uploads.current.errorMessage).toBe("We couldn't read this photo. Choose another one.");
});
