import { attachmentLabel } from '@detention/core';
import type { ReactElement } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { ScreenProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { ScreenFrame } from '@/components/ui/Screen';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';
import { AttachmentImage } from './AttachmentImage';
import { useFileState } from './useFileState';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

export function PhotoScreen({ route: { params }, navigation }: ScreenProps<'Photo'>): ReactElement {
  const styles = useStyles();
  const { attachments } = useAccount();
  const attachment = useStopDetail(params.stopId)?.attachments.find(({ id }) => id === params.attachmentId);
  const title = attachment ? attachmentLabel(attachment) : 'Photo';
  const state = useFileState(attachment);

  async function remove(): Promise<void> {
    const message = 'Its link stops working on any invoice that you already sent.';
    if (!attachment || !(await confirm({ title: 'Remove this photo?', message, label: 'Remove', kind: 'danger' })))
      return;
    await attachments.remove(attachment);
    navigation.goBack();
  }

  return (
    <ScreenFrame
      title={title}
      subtitle={attachment && state}
      footer={<Button kind="danger" icon="trash-outline" label="Remove photo" onPress={remove} />}
    >
      <GestureHandlerRootView style={styles.stage}>
        <Zoomable>
          {attachment && (
            <AttachmentImage
              attachment={attachment}
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={title}
              style={styles.fill}
            />
          )}
        </Zoomable>
      </GestureHandlerRootView>
    </ScreenFrame>
  );
}

function Zoomable({ children }: { children?: ReactElement }): ReactElement {
  const styles = useStyles();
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
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.fill, zoomed]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    flex: 1,
    marginHorizontal: SIZES.gutter,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
    backgroundColor: colors.viewer,
  },
  fill: { flex: 1 },
}));
