import { ActionSheetIOS, Platform } from 'react-native';
import { pickLargeFiles, pickOriginalPhotos } from './scratchFiles';

const PLACES = ['Photo Library', 'Files or Card', 'Cancel'];

const askWhere = () =>
  new Promise((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions({ options: PLACES, cancelButtonIndex: 2 }, resolve),
  );

/** The camera's files that the user chose, untouched. Only on iOS does the file picker leave out the photo library. */
export async function pickCameraPhotos(limit) {
  if (Platform.OS !== 'ios') return pickLargeFiles();
  return [pickOriginalPhotos, pickLargeFiles][await askWhere()]?.(limit) ?? [];
}
