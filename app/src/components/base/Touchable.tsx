import { type KeyboardEvent, type ReactNode, type Ref, useState } from 'react';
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

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  // react-native-web activates only buttons with Space; checkboxes, radios, switches and tabs need it too.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      {...props}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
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
