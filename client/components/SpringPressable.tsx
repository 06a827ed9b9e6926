import * as Haptics from "expo-haptics";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
// withSpring defaults to ReduceMotion.System, which skips the animation when motion is reduced.
const PRESS_SPRING = { damping: 18, stiffness: 380, mass: 0.5 };

export interface LabeledPressableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  accessibilityLabel: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function playPressHaptic(): void {
  // On Android impactAsync runs the vibrator for 50 ms and ignores the touch feedback setting.
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function SpringPressable({ onPress, style, ...pressableProps }: LabeledPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    playPressHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
