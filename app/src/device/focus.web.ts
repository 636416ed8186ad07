import type { View } from 'react-native';

export function moveFocusTo(view: View): void {
  view.focus();
}
