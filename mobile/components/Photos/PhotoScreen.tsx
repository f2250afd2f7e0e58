import { attachmentLabel } from '@detention/core';
import { Fragment, lazy, Suspense, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { ScreenFrame } from '@/components/ui/Screen';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';
import { AttachmentImage } from './AttachmentImage';
import { useFileState } from './useFileState';

// Its libraries are over a quarter of the app's code. A browser that can't fetch them still shows the photo.
const Zoomable = lazy<ComponentType<PropsWithChildren>>(() =>
  import('./Zoomable').then(
    (loaded) => ({ default: loaded.Zoomable }),
    () => ({ default: Fragment }),
  ),
);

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

  const picture = attachment && (
    <AttachmentImage
      attachment={attachment}
      contentFit="contain"
      allowDownscaling={false}
      accessibilityLabel={title}
      style={styles.fill}
    />
  );
  return (
    <ScreenFrame
      title={title}
      subtitle={attachment && state}
      footer={<Button kind="danger" icon="trash-outline" label="Remove photo" onPress={remove} />}
    >
      <View style={styles.stage}>
        <Suspense fallback={picture}>
          <Zoomable>{picture}</Zoomable>
        </Suspense>
      </View>
    </ScreenFrame>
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
