import { documentDirectory } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

/** CameraX writes MP4 and AVCaptureMovieFileOutput writes QuickTime, whatever the file's name. */
export function getClipFormat(): { extension: string; mimeType: string } {
  return Platform.OS === 'ios'
    ? { extension: 'mov', mimeType: 'video/quicktime' }
    : { extension: 'mp4', mimeType: 'video/mp4' };
}

/** iOS moves the document directory when the app is updated, so no URI may be stored. */
export function getClipDirectoryUri(): string {
  return `${documentDirectory}clips/`;
}

export function getClipUri(relativePath: string): string {
  return getClipDirectoryUri() + relativePath.split('/').map(encodeURIComponent).join('/');
}

export function getAbsoluteClipPath(relativePath: string): string {
  return decodeURIComponent(getClipUri(relativePath).replace(/^file:\/\//, ''));
}
