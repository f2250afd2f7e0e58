import type { PropsWithChildren, ReactElement } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const FILL = { flex: 1 };

export function Zoomable({ children }: PropsWithChildren): ReactElement {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY }),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM);
        offset.set({ x: 0, y: 0 });
      }),
  );
  const zoomed = useAnimatedStyle(() => {
    const { x, y } = scale.get() > 1 ? offset.get() : { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });
  return (
    <GestureHandlerRootView style={FILL}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[FILL, zoomed]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
