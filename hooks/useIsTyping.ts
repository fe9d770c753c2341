import { useIsFocused } from '@react-navigation/native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** True while the keyboard is open on the caller's screen. */
export function useIsTyping(): boolean {
  const isFocused = useIsFocused();
  return useKeyboardState(({ isVisible }) => isVisible) && isFocused;
}
