import { Camera } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { CameraAccess } from './camera';

export async function requestCamera(): Promise<CameraAccess> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return 'refused';

  // Left to itself, expo-camera's decoder would come from a CDN.
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({
    overrides: { locateFile: () => decoderUrl },
    fireImmediately: true,
  });
  return 'granted';
}
