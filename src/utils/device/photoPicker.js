import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { LIMITS } from '../rules/limits';

/** @typedef {'library' | 'camera'} PhotoOrigin */
/** @typedef {{previewUri: string, bytes: number, formPart: any}} PickedPhoto */

const PROBLEMS = {
  camera_unavailable: 'This device has no camera. Choose a photo from your library.',
  permission: 'Allow access to your camera and photos in Settings, then try again.',
  others: 'That photo could not be opened. Choose another.',
};

/**
 * @param {PhotoOrigin} origin
 * @param {number} most
 * @returns {Promise<{picked: PickedPhoto[], problem?: string}>}
 */
export async function pickPhotos(origin, most) {
  const { pixels } = LIMITS.storedPhoto;
  const launch = origin === 'camera' ? launchCamera : launchImageLibrary;
  // Without a size and a quality below 1, the picker hands over the original HEIC and its GPS tags.
  const { assets = [], errorCode } = await launch({
    mediaType: 'photo',
    maxWidth: pixels,
    maxHeight: pixels,
    quality: 0.8,
    selectionLimit: most,
    assetRepresentationMode: 'compatible',
  });
  return {
    picked: assets.map(({ uri = '', type = 'image/jpeg', fileSize = 0 }) => ({
      previewUri: uri,
      bytes: fileSize,
      formPart: { uri, type, name: 'photo' },
    })),
    problem: errorCode && PROBLEMS[errorCode],
  };
}
