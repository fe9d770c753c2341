import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

function presentToast(toast: ToastShowParams & { text1: string }): void {
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(toast.text1);
}

export function showToast(message: string): void {
  presentToast({ type: 'success', text1: message });
}

export function showErrorToast(message: string): void {
  presentToast({ type: 'error', text1: message, visibilityTime: 6000 });
}

export function showNotificationToast(title: string, body: string, onOpen: () => void): void {
  presentToast({
    type: 'notification',
    text1: title,
    text2: body,
    onPress: () => {
      Toast.hide();
      onOpen();
    },
  });
}
