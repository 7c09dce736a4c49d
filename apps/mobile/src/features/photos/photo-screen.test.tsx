import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoUploader } from '@/services/photo-uploader';
import { createProjectionResponse } from '@/testing/projection-fixtures';
import { renderApp } from '@/testing/render-app';
import { readPhotos } from '@/testing/stored-photos';

import { replaceDayOnePhoto } from './photo-rows';

const mockJpegUri = 'data:image/jpeg;base64,/9j/';
const mockImageContext = { renderAsync: jest.fn(), resize: jest.fn() };
const mockSaveImage = jest.fn(async () => ({ uri: mockJpegUri }));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockImageContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [null, async () => ({ granted: false })] }));

const EARLIER_PHOTO = { id: '0b0e7c3e-5f0a-4c57-9d53-6f1f3a1c2b77', takenAt: '2026-11-02T08:00:00.000Z' };

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });
const upload = jest.fn<ReturnType<PhotoUploader['upload']>, Parameters<PhotoUploader['upload']>>();

function createUploadResponse(status: string) {
  return { status: 200, body: JSON.stringify({ status }) };
}

const stallAtHalf: PhotoUploader['upload'] = ({ signal, onProgress }) =>
  new Promise((_resolve, reject) => {
    onProgress(0.5);
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });

async function pressButton(name: string): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

async function renderPhotoStep(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    url: '/photo?next=projection',
    account: 'free',
    routes: { 'POST /projection': createProjectionResponse },
    ...options,
  });
  app.services.photoUploader.upload = upload;
  return app;
}

async function submitLibraryPhoto(): Promise<void> {
  await pressButton('Choose from library');
  await pressButton('Generate projection');
}

beforeEach(() => {
  upload.mockReset().mockResolvedValue(createUploadResponse('analyzed'));
  mockImageContext.renderAsync.mockResolvedValue({ width: 3024, height: 4032, saveAsync: mockSaveImage });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/IMG_0001.HEIC', width: 3024, height: 4032 }],
  });
});

it('converts a HEIC photo from the library to a smaller JPEG, uploads it and displays it', async () => {
  await renderPhotoStep();

  await submitLibraryPhoto();

  expect(await screen.findByLabelText('Your day-one photo')).toBeOnTheScreen();
  expect(mockImageContext.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(upload.mock.lastCall?.[0]).toMatchObject({ fileUri: mockJpegUri, fields: { kind: 'dayOne' } });
});

it('shows a message for an undecodable file and lets the user skip the step', async () => {
  mockImageContext.renderAsync.mockRejectedValue(new Error('Cannot decode the image'));
  await renderPhotoStep();
  await pressButton('Choose from library');
  await screen.findByText(/can’t be opened as a photo/);

  await pressButton('Generate projection without a photo');

  expect(await screen.findByText('From your numbers only')).toBeOnTheScreen();
});

it('offers only the library once the camera is denied', async () => {
  await renderPhotoStep();

  await pressButton('Take a photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
});

it('acceptance check 10: Generate projection offline shows needs connection, and Retry resends the same photo', async () => {
  upload.mockRejectedValueOnce(new Error('Network request failed'));
  const { getPathname } = await renderPhotoStep();
  await submitLibraryPhoto();
  await screen.findByText('Needs connection');

  await pressButton('Retry');

  await waitFor(() => expect(getPathname()).toBe('/projection'));
  const [firstFields, secondFields] = upload.mock.calls.map(([request]) => request.fields);
  expect(secondFields).toEqual(firstFields);
});

it('acceptance check 10: generating a projection offline without a photo shows needs connection with Retry', async () => {
  await renderPhotoStep({ routes: {} });

  await pressButton('Generate projection without a photo');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows needs connection when an upload stalls for 20 seconds', async () => {
  upload.mockImplementation(stallAtHalf);
  await renderPhotoStep();
  await submitLibraryPhoto();
  await screen.findByText('50%');

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('returns to the preview when the user cancels the upload', async () => {
  upload.mockImplementation(stallAtHalf);
  await renderPhotoStep();
  await submitLibraryPhoto();

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Generate projection' })).toBeOnTheScreen();
  expect(upload.mock.lastCall?.[0].signal.aborted).toBe(true);
});

it('says why a photo could not be read, and replaces it with the retake', async () => {
  upload.mockResolvedValueOnce(createUploadResponse('arms_touching'));
  const { database } = await renderPhotoStep();
  await submitLibraryPhoto();
  await screen.findByText('Your arms hide your waist');

  await pressButton('Retake photo');
  await submitLibraryPhoto();

  await screen.findByText('From your numbers, adjusted by your photo');
  expect(await readPhotos(database)).toMatchObject([{ id: upload.mock.lastCall?.[0].fields.id }]);
});

describe('with an earlier day-one photo and an unreadable new one', () => {
  async function submitUnreadablePhoto() {
    upload.mockResolvedValue(createUploadResponse('no_person'));
    const { database } = await renderPhotoStep();
    await act(() => replaceDayOnePhoto(database, EARLIER_PHOTO));
    await submitLibraryPhoto();
    await screen.findByRole('button', { name: /^Keep it/ });
    return database;
  }

  it('keeps the earlier photo when the user discards the new one', async () => {
    const database = await submitUnreadablePhoto();

    await pressButton('Retake photo');

    expect(await readPhotos(database)).toMatchObject([EARLIER_PHOTO]);
  });

  it('replaces the earlier photo when the user keeps the new one', async () => {
    const database = await submitUnreadablePhoto();

    await user.press(screen.getByRole('button', { name: /^Keep it/ }));

    expect(await readPhotos(database)).toMatchObject([{ id: upload.mock.lastCall?.[0].fields.id }]);
  });
});
