import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface Picture {
  uri: string;
  width: number;
  height: number;
  bytes: number;
}

export interface CropArea {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface Photos {
  /** Null if the user picks none. */
  pickFromLibrary(): Promise<string | null>;
  /** A JPEG copy of a workable size, upright whatever its EXIF said, then turned clockwise. */
  turn(uri: string, degrees: number): Promise<Picture>;
  /** A JPEG of one area. `quality` runs from 0 to 1. */
  crop(uri: string, area: CropArea, output: { width: number; quality: number }): Promise<Picture>;
  forgetDownloaded(): Promise<unknown>;
}

/** Decoded whole, a 50-megapixel photo takes 200 MB. This is twice the size that is uploaded. */
const largestLoaded = { maxWidth: 3200, maxHeight: 3200 };

export const photos: Photos = {
  async pickFromLibrary() {
    // The system's picker shows the library itself, so no permission is needed.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
  turn: (uri, degrees) =>
    saveAsJpeg(ImageManipulator.manipulate(uri, largestLoaded).rotate(degrees), 0.92),
  crop: (uri, area, { width, quality }) =>
    saveAsJpeg(ImageManipulator.manipulate(uri).crop(area).resize({ width }), quality),
  forgetDownloaded: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};

async function saveAsJpeg(edits: ImageManipulatorContext, quality: number): Promise<Picture> {
  const image = await edits.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  });
  // A camera's bitmap takes tens of megabytes, which a cheap phone needs back at once.
  edits.release();
  image.release();
  return { uri, width, height, bytes: new File(uri).size };
}
