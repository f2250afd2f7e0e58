import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  value: string;
  label: string;
  color?: ColorName;
}

const ROOMY_HEIGHT = 700;
const ROOMY_CHARACTERS = 7;

/** One of three in `Columns`. */
export function StatTile({ icon, value, label, color }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Card style={styles.tile}>
      {height >= ROOMY_HEIGHT && <IconBadge name={icon} size={34} />}
      <Text
        variant="stat"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={value.length > ROOMY_CHARACTERS && styles.long}
        testID={label}
      >
        {value}
      </Text>
      <Text variant="small" color="secondary" center>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 4, paddingVertical: 11 },
  long: { fontSize: 16 },
});
