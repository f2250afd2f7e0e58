import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, useColors, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'green', icon }: TagProps): ReactElement {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="smallStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 6,
    paddingHorizontal: 7,
    paddingVertical: 1,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
