import { Camera } from 'expo-camera';

/** `blocked` is a refusal that only the phone's settings can undo. */
export type CameraAccess = 'granted' | 'refused' | 'blocked';

export async function requestCamera(): Promise<CameraAccess> {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'refused' : 'blocked';
}
