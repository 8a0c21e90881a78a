import {launchImageLibrary} from 'react-native-image-picker';

const MAX_SIZE_PX = 2048;
// A quality below 1 makes iOS re-encode HEIC as JPEG.
const JPEG_QUALITY = 0.8;

export const imagePicker = {
  /** Resolves with `{uri}` of a temporary file, or null when the user cancels. */
  async pickImage() {
    const result = await launchImageLibrary({
      mediaType: 'photo',
      quality: JPEG_QUALITY,
      maxWidth: MAX_SIZE_PX,
      maxHeight: MAX_SIZE_PX,
    });
    if (result.errorCode) {
      throw new Error(`Image picker failed: ${result.errorCode}`);
    }
    return result.didCancel ? null : {uri: result.assets[0].uri};
  },
};
