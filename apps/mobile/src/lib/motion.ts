import { Platform } from 'react-native';

/** Spread into an Animated config: browsers have no native driver. */
export const nativeDriver = { useNativeDriver: Platform.OS !== 'web' };
