import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

/**
 * Loads the libraries that Home's rows and every editor's sheet need. Metro runs
 * a module when it is first used, so naming these is what loads them.
 */
export function preloadGestures(): unknown {
  return [
    Swipeable,
    Gesture.Pan(),
    GestureDetector,
    Animated.View,
    useAnimatedRef,
    useAnimatedStyle,
    useSharedValue,
    withSpring,
  ];
}
