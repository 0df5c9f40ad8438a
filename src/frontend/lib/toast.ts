import Toast from 'react-native-toast-message';

export type ToastAction = {label: string; onPress: () => void};

export function showToast(text: string, action?: ToastAction): void {
  Toast.show({
    type: 'plain',
    text1: text,
    props: {action},
    visibilityTime: action ? 8000 : 3000,
  });
}
