import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import FileSystem from 'react-native-fs';
import { usePhotoOutput } from 'react-native-vision-camera';
import { VisionCameraView } from './VisionCameraView';

jest.mock('react-native-fs', () => ({
  readFile: async (path) => `content of ${path}`,
  unlink: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

let bitmaps;

beforeEach(() => {
  bitmaps = new Set();
  jest.clearAllMocks();
});

/** As on Android, a resize to the same size shares the bitmap. */
function createImage(width, height) {
  const image = {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      newWidth === width ? { ...image } : createImage(newWidth, newHeight),
    async saveToTemporaryFileAsync() {
      if (!bitmaps.has(image)) {
        throw new Error('cannot compress a recycled bitmap');
      }
      return `${width}x${height}.jpg`;
    },
    dispose: () => bitmaps.delete(image),
  };
  bitmaps.add(image);
  return image;
}

function capturePhoto(width, height) {
  usePhotoOutput.mockReturnValue({
    capturePhoto: async () => ({
      toImageAsync: async () => createImage(width, height),
      dispose: jest.fn(),
    }),
  });
  const camera = createRef();
  render(<VisionCameraView ref={camera} isActive onError={jest.fn()} />);
  return camera.current.capturePhoto();
}

test('saves a small photo before it disposes the shared bitmap', async () => {
  expect(await capturePhoto(800, 600)).toEqual({
    base64: 'content of 800x600.jpg',
  });
});

test('scales a large photo to 1,024 px on its long side', async () => {
  expect(await capturePhoto(3000, 4000)).toEqual({
    base64: 'content of 768x1024.jpg',
  });
});

test('disposes every bitmap', async () => {
  await capturePhoto(3000, 4000);

  expect(bitmaps.size).toBe(0);
});

test('deletes the temporary file', async () => {
  await capturePhoto(3000, 4000);

  expect(FileSystem.unlink).toHaveBeenCalledWith('768x1024.jpg');
});
