import { use, useRef, type ReactNode } from 'react';
import {
  Pressable,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useLanguageOf, useSpokenForm } from '../../hooks/feedback';
import { useRuntime } from '../../providers/runtime-context';
import { useTheme } from '../../theme/styles';
import { FocusMemory } from '../layout/focus-memory';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Pick<
  PressableProps,
  'aria-checked' | 'aria-selected' | 'aria-busy'
> {
  /** What a screen reader says. */
  label: string;
  hint?: string;
  role?: 'button' | 'link' | 'tab' | 'radio' | 'switch';
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Every control is built on this one, and so has a label, a role and room for a thumb. */
export function Tappable({
  label,
  hint,
  role = 'button',
  onPress,
  isDisabled,
  style,
  ...pressable
}: TappableProps): ReactNode {
  const { device, toast } = useRuntime();
  const { target } = useTheme();
  const spoken = useSpokenForm();
  const lastUsedRef = use(FocusMemory);
  const view = useRef<HostInstance>(null);
  const shrinkage = useReducedMotion() ? 0 : 0.04;
  const pressure = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressure.get(),
    transform: [{ scale: 1 - shrinkage * pressure.get() }],
  }));

  function press(): void {
    if (lastUsedRef) lastUsedRef.current = view.current;
    device.haptics.tap();
    // The user has moved on, so the last confirmation gets out of the way.
    toast.setState({ text: null });
    onPress();
  }

  return (
    <SpringingPressable
      {...pressable}
      ref={view}
      role={role}
      aria-label={spoken(label)}
      accessibilityLanguage={useLanguageOf(label)}
      accessibilityHint={hint && spoken(hint)}
      disabled={isDisabled}
      onPress={press}
      onPressIn={() => pressure.set(withSpring(1))}
      onPressOut={() => pressure.set(withSpring(0))}
      style={[{ minWidth: target, minHeight: target }, style, pressed]}
    />
  );
}
