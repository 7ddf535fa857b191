import { ImageManipulator } from 'expo-image-manipulator';

import { downscaleImage } from './downscaleImage';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const photoOptions = { maxSidePx: 2000, format: 'jpeg' } as const;

function createImage(width: number, height: number, uri: string) {
  return { width, height, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
}

function mockSourceImage(width: number, height: number) {
  const original = createImage(width, height, 'file:///cache/original');
  const resized = createImage(1, 1, 'file:///cache/resized');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, original, resized };
}

test.each([
  [4032, 3024, { width: 2000 }],
  [3024, 4032, { height: 2000 }],
])('limits the longer side of %d by %d', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);
  expect(await downscaleImage('file:///a', photoOptions)).toBe('file:///cache/resized');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const { context } = mockSourceImage(800, 600);
  expect(await downscaleImage('file:///a', photoOptions)).toBe('file:///cache/original');
  expect(context.resize).not.toHaveBeenCalled();
});

test.each(['jpeg', 'png'] as const)('encodes as %s', async (format) => {
  const { original } = mockSourceImage(800, 600);
  await downscaleImage('file:///a', { maxSidePx: 2000, format });
  expect(original.saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
});

test('releases the native images even when saving fails', async () => {
  const { context, original, resized } = mockSourceImage(4032, 3024);
  resized.saveAsync.mockRejectedValue(new Error('disk is full'));
  await expect(downscaleImage('file:///a', photoOptions)).rejects.toThrow('disk is full');
  for (const sharedObject of [context, original, resized]) {
    expect(sharedObject.release).toHaveBeenCalledTimes(1);
  }
});
