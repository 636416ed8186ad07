import { type ReactNode, type Ref, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { getControlKeyboardProps } from './keyboardProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): void;
  /** For a radio whose selection has a side effect: arrow keys then move only the focus. */
  isSelectionManual?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', onPress, isSelectionManual, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...props}
      {...getControlKeyboardProps({ role, onPress, isSelectionManual })}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

/** A `Touchable` that also springs when pressed. `containerStyle` positions it in its parent. */
export function SpringTouchable({
  containerStyle,
  ...props
}: TouchableProps & { containerStyle?: StyleProp<ViewStyle> }) {
  const [scale] = useState(() => new Animated.Value(1));

  async function animateScale(toValue: number): Promise<void> {
    if (await AccessibilityInfo.isReduceMotionEnabled()) return;
    Animated.spring(scale, {
      toValue,
      stiffness: 520,
      damping: 24,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <Animated.View style={[styles.container, containerStyle, { transform: [{ scale }] }]}>
      <Touchable {...props} onPressIn={() => animateScale(0.97)} onPressOut={() => animateScale(1)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pressed: { opacity: 0.78 },
  disabled: { opacity: 0.5 },
});
