import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastOptions {
  detail?: string;
  onPress?: () => void;
}

export function showToast(
  kind: ToastKind,
  message: string,
  { detail, onPress }: ToastOptions = {},
): void {
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    visibilityTime: 5000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
