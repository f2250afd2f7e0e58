import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Touchable, type PressHandler } from '@/components/ui/Touchable';
import { makeStyles } from '@/styles/theme';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  isLocked: boolean;
  onPress: PressHandler;
}

/** The whole row is the switch: the system's own is too small for a glove, and flips before permission is given. */
export function SwitchRow({ isOn, isLocked, onPress, ...words }: Props): ReactElement {
  const styles = useStyles();
  // A switch that can't be switched would be a false offer. This row leads to the Paywall.
  if (isLocked) {
    return (
      <Row {...words} onPress={onPress}>
        <Tag label="Pro" tone="amber" icon="lock-closed" />
      </Row>
    );
  }
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={onPress} style={styles.row}>
      <Row {...words}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.green },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.card },
}));
