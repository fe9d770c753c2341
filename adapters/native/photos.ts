import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoAdapter, PickedPhoto } from '../photos';

const MAX_EDGE_PIXELS = 2048;

function mapPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileSize }) => ({ uri, byteCount: fileSize ?? 0 }));
}

export const devicePhotos: PhotoAdapter = {
  async pick(source, limit) {
    // The system's library picker runs out of process and needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
          });
    return mapPickedPhotos(result);
  },

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result)
      throw new Error(`The picker failed with ${result.code}: ${result.message}`);
    return result ? mapPickedPhotos(result) : [];
  },

  async resize(uri) {
    const context = ImageManipulator.manipulate(uri);
    // Rendering applies the EXIF orientation, so these are the upright dimensions.
    const original = await context.renderAsync();
    const { width, height } = original;
    // A 48-megapixel bitmap takes 190 MB, which would stay allocated until the next garbage collection.
    original.release();
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    image.release();
    context.release();
    return savedImage.uri;
  },
};
