import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useMotion, type Motion } from './useMotion';

const ENTRANCE: Motion = (value, config) => Animated.timing(value, { ...config, duration: 180 });

/** Fades in from below, unless the system asks for reduced motion. */
export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const [opacity, moveTo] = useMotion(0, ENTRANCE);
  useEffect(() => void moveTo(1), [moveTo]);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [25, 0] });
  return <Animated.View style={{ opacity, transform: [{ translateY }] }}>{children}</Animated.View>;
}
