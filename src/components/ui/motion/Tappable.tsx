import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { singleTap } from "./singleTap";
import { springs } from "./springs";
import { quietly } from "@/utils/quietly";

type Props = Omit<PressableProps, "style" | "onPress" | "onPressIn" | "onPressOut"> & {
  onPress: () => void;
  /** Opens nothing, so it may be tapped again at once, as a stepper is. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
};

const SpringPressable = Animated.createAnimatedComponent(Pressable);

/** Everything that can be tapped: it dims and shrinks under the thumb, with a light haptic. */
export function Tappable({ style, onPress, repeats, ...rest }: Props) {
  const depth = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 0.035;
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.2,
    transform: [{ scale: 1 - depth.get() * shrink }],
  }));
  const press = () => {
    void quietly(impactAsync(ImpactFeedbackStyle.Light));
    onPress();
  };
  return (
    <SpringPressable
      role="button"
      {...rest}
      onPressIn={() => depth.set(withSpring(1, springs.touch))}
      onPressOut={() => depth.set(withSpring(0, springs.touch))}
      onPress={singleTap(press, repeats)}
      style={[style, pressed]}
    />
  );
}
