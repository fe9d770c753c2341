import Toast from 'react-native-toast-message';

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });
}

export function showNotificationToast(title: string, body: string, onOpen: () => void): void {
  Toast.show({
    type: 'notification',
    text1: title,
    text2: body,
    onPress: () => {
      Toast.hide();
      onOpen();
    },
  });
}
