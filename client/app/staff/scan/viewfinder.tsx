import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

const LARGEST = 420;
const QR_ONLY = { barcodeTypes: ['qr' as const] };

interface ViewfinderProps {
  /** False leaves the frame dark, while the camera is not yet ours. */
  on: boolean;
  /** Makes room for a result. The camera keeps running, to notice the ticket being taken away. */
  small: boolean;
  onSeen(payload: string): void;
  onFailed(): void;
}

export function Viewfinder({
  on,
  small,
  onSeen,
  onFailed,
}: ViewfinderProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, small && styles.frameSmall]}>
      {on && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onSeen(data)}
          onMountError={onFailed}
        />
      )}
      {!small && <View style={styles.target} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: LARGEST,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: colors.heading,
  },
  frameSmall: { width: 72 },
  target: {
    width: '68%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.onAccent,
    // Dims all that lies outside the target.
    boxShadow: `0 0 0 ${LARGEST}px ${colors.scrim}`,
    borderRadius: radius.large,
  },
});
