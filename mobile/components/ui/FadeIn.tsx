import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

const ENTRANCE = FadeInDown.duration(180);

/** Fades in from below, unless the system asks for reduced motion. */
export function FadeIn(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTRANCE} {...props} />;
}
