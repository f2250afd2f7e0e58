import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, TONES, useColors, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export interface Action {
  label: string;
  onPress: PressHandler;
}

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ title, message, tone = 'amber', icon = 'alert-circle-outline', action }: Props): ReactElement {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[fill] }]} role={tone === 'red' ? 'alert' : undefined}>
      <Icon name={icon} size={24} color={ink} />
      <View style={styles.words}>
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        {!!message && (
          <Text variant="small" color={ink}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} aria-label={`${action.label}: ${title}`} style={styles.action}>
          <Text variant="strong" color={ink} center>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: SIZES.cardRadius,
  },
  words: { flex: 1, paddingVertical: 11 },
  action: { minWidth: SIZES.target, maxWidth: '35%', alignSelf: 'stretch', justifyContent: 'center' },
});
