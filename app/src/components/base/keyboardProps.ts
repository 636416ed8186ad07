import type { Role } from 'react-native';

export interface KeyboardControl {
  role: Role;
  onPress(): void;
  isSelectionManual?: boolean;
}

// iOS and Android operate controls and scroll views from a hardware keyboard themselves.
export const SCROLL_KEYBOARD_PROPS = {};

export function getControlKeyboardProps(_control: KeyboardControl): object {
  return {};
}
