import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, SIZES } from '@/styles/theme';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

interface Props {
  /** A small upper-case section label. */
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, children, style }: Props): ReactElement {
  return (
    <View style={[useStyles().card, style]}>
      {title && (
        <Text variant="label" color="secondary" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** One item of a list. */
export function ListCard({ onPress, children }: { onPress?: PressHandler; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const style = [styles.card, styles.inList];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: SIZES.cardRadius,
    padding: 14,
    gap: SIZES.gap,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  inList: { borderRadius: SIZES.listRadius, paddingVertical: 12, gap: 6, marginBottom: 8 },
  divider: { height: 1, backgroundColor: colors.border },
}));
