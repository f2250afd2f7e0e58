import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, SIZES, useIsDark } from '@/styles/theme';
import { Row } from './Row';
import type { ToastContent } from './toast';
import { Touchable } from './Touchable';

const CONFIG: ToastConfig = {
  // The library would draw this one, out of sight, at each start.
  success: () => null,
  frosted: ({ props, isVisible }) => isVisible && <FrostedToast {...(props as ToastContent)} />,
};

export function ToastHost(): ReactElement {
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
