import { BlurView } from 'expo-blur';
import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, SIZES, useIsDark } from '@/styles/theme';
import { Row } from './Row';
import { useLatestToast, type ToastContent } from './toast';
import { Touchable } from './Touchable';

const CONFIG: ToastConfig = {
  // The library would draw this one, out of sight, before the first toast.
  success: () => null,
  frosted: ({ props, isVisible }) => isVisible && <FrostedToast {...(props as ToastContent)} />,
};

/** Empty until the first toast, so that a start does not load the library and its animations. */
export function ToastHost(): ReactElement | null {
  const content = useLatestToast();
  return content && <Toaster content={content} />;
}

function Toaster({ content }: { content: ToastContent }): ReactElement {
  useEffect(() => {
    const lingers = content.onPress !== undefined || content.tone === 'red';
    Toast.show({ type: 'frosted', props: content, visibilityTime: lingers ? 8_000 : 3_500 });
  }, [content]);
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}

function FrostedToast({
  title,
  message,
  tone,
  icon = 'checkmark-circle-outline',
  onPress,
}: ToastContent): ReactElement {
  const styles = useStyles();
  function press(): void {
    Toast.hide();
    onPress?.();
  }
  return (
    <BlurView intensity={40} tint={useIsDark() ? 'dark' : 'light'} style={styles.blur} aria-live="polite">
      <Touchable onPress={press} style={styles.toast} testID="toast">
        <Row icon={icon} tone={tone} title={title} subtitle={message} />
      </Touchable>
    </BlurView>
  );
}

const useStyles = makeStyles((colors) => ({
  blur: {
    width: '92%',
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
  },
  toast: { padding: 12, backgroundColor: colors.frost },
}));
