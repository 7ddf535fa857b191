import { File, Paths } from 'expo-file-system';
import * as ExpoImagePicker from 'expo-image-picker';

import { createCodedError } from '../../test/support/createCodedError';
import { downscaleImage } from './downscaleImage';
import { imagePicker } from './imagePicker';

jest.mock('./downscaleImage');
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const library = jest.mocked(ExpoImagePicker);
const options = { maxSidePx: 2000, format: 'jpeg' } as const;
const fullSizeFile = new File(Paths.cache, 'full.heic');
const downscaledFile = new File(Paths.cache, 'small.jpg');

function createPermission(status: string): ExpoImagePicker.PermissionResponse {
  const granted = status === 'granted';
  return { status, granted } as ExpoImagePicker.PermissionResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  fullSizeFile.write('full');
  downscaledFile.write('Man');
  jest.mocked(downscaleImage).mockResolvedValue(downscaledFile.uri);
  library.requestCameraPermissionsAsync.mockResolvedValue(createPermission('granted'));
  library.getMediaLibraryPermissionsAsync.mockResolvedValue(createPermission('undetermined'));
});

describe.each([
  ['camera', library.launchCameraAsync, library.requestCameraPermissionsAsync],
  ['library', library.launchImageLibraryAsync, library.getMediaLibraryPermissionsAsync],
] as const)('from the %s', (source, launchPicker, checkPermission) => {
  beforeEach(() => {
    const assets = [{ uri: fullSizeFile.uri, width: 4032, height: 3024 }];
    launchPicker.mockResolvedValue({ canceled: false, assets });
  });

  test('asks for still images only', async () => {
    await imagePicker.pickImage(source, options);
    expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  test('returns the downscaled image', async () => {
    const result = await imagePicker.pickImage(source, options);
    expect(result).toEqual({ status: 'picked', uri: downscaledFile.uri });
    expect(downscaleImage).toHaveBeenCalledWith(fullSizeFile.uri, options);
  });

  test('deletes the full-size copy', async () => {
    await imagePicker.pickImage(source, options);
    expect(fullSizeFile.exists).toBe(false);
  });

  test('returns cancelled when the user dismisses the picker', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await imagePicker.pickImage(source, options)).toEqual({ status: 'cancelled' });
  });

  test('returns denied without opening the picker', async () => {
    checkPermission.mockResolvedValue(createPermission('denied'));
    expect(await imagePicker.pickImage(source, options)).toEqual({ status: 'denied' });
    expect(launchPicker).not.toHaveBeenCalled();
  });

  test('rejects when the image cannot be decoded', async () => {
    jest.mocked(downscaleImage).mockRejectedValue(new Error('corrupt image'));
    await expect(imagePicker.pickImage(source, options)).rejects.toThrow('corrupt image');
  });
});

test('returns unavailable when no camera app exists', async () => {
  const error = createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
  library.launchCameraAsync.mockRejectedValue(error);
  expect(await imagePicker.pickImage('camera', options)).toEqual({ status: 'unavailable' });
});

test.each(['granted', 'denied', 'undetermined'])('reports library access %s', async (status) => {
  library.getMediaLibraryPermissionsAsync.mockResolvedValue(createPermission(status));
  expect(await imagePicker.getLibraryPermission()).toBe(status);
});

test('encodes the downscaled image as a data URI', async () => {
  const dataUri = await imagePicker.createDataUri(fullSizeFile.uri, options);
  expect(dataUri).toBe('data:image/jpeg;base64,TWFu');
});

test('after encoding, keeps the stored image and deletes the temporary one', async () => {
  await imagePicker.createDataUri(fullSizeFile.uri, options);
  expect([fullSizeFile.exists, downscaledFile.exists]).toEqual([true, false]);
});
