import { File } from './expoFileSystem';
import { writeImageFile } from './expoImagePicker';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function createImageReference({ width, height }) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ format = SaveFormat.JPEG } = {}) {
      const { uri } = writeImageFile({ width, height, extension: format.replace('jpeg', 'jpg') });
      return { uri, width, height };
    },
  };
}

function getResizedDimensions(size, { width, height }) {
  const aspectRatio = size.width / size.height;
  return {
    width: width ?? Math.round(height * aspectRatio),
    height: height ?? Math.round(width / aspectRatio),
  };
}

export const ImageManipulator = {
  /** `source` is a file URI or the result of renderAsync. */
  manipulate(source) {
    const operations = [];
    const context = {
      resize(dimensions) {
        operations.push((size) => getResizedDimensions(size, dimensions));
        return context;
      },
      crop({ width, height }) {
        operations.push(() => ({ width, height }));
        return context;
      },
      release() {},
      async renderAsync() {
        const sourceSize = typeof source === 'string' ? JSON.parse(new File(source).bytesSync()) : source;
        return createImageReference(
          operations.reduce((size, applyOperation) => applyOperation(size), sourceSize),
        );
      },
    };
    return context;
  },
};
