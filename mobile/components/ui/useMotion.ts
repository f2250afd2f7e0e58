import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

export type Motion = (
  value: Animated.Value,
  config: { toValue: number; useNativeDriver: true },
) => Animated.CompositeAnimation;

/**
 * A value that moves off the JavaScript thread, or jumps where the system asks for reduced motion.
 * It is React Native's own, since Reanimated takes longer to load than such small motions are worth.
 */
export function useMotion(from: number, motion: Motion): [Animated.Value, (toValue: number) => Promise<void>] {
  const [value] = useState(() => new Animated.Value(from));
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
      value.stopAnimation();
    };
  }, [value]);
  const moveTo = useCallback(
    async (toValue: number) => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) value.setValue(toValue);
      else if (isShown.current) motion(value, { toValue, useNativeDriver: true }).start();
    },
    [motion, value],
  );
  return [value, moveTo];
}
