import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/styles/theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { FadeIn } from './FadeIn';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

/** For nothing to show, and for an error in place of content. */
export function EmptyState({ icon, title, message, tone, action, children }: Props): ReactElement {
  return (
    <FadeIn>
      <Card>
        <View style={styles.words}>
          <IconBadge name={icon} tone={tone} size={56} />
          <Text variant="heading" center role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="secondary" center>
            {message}
          </Text>
        </View>
        {action && <Button {...action} />}
        {children}
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'center', gap: 8, paddingVertical: 12 } });
