// A browser has no native animation driver, and react-native-web logs a warning if one is requested.
import { Animated } from 'react-native';

const { timing } = Animated;
const createJsAnimation: typeof timing = (value, config) =>
  timing(value, { ...config, useNativeDriver: false });

Object.assign(Animated, { timing: createJsAnimation });
