import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { makeStyles, SIZES } from '@/styles/theme';
import { Button, type ButtonKind } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface Question<Value> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; kind?: ButtonKind; icon?: IconName }[];
  /** The way out, which answers null. Defaults to "Cancel", and null leaves none. */
  dismiss?: string | null;
  /** Makes the way out the main button, where going on is most likely a mistake. */
  dismissFirst?: boolean;
}

export interface Asked {
  question: Question<unknown>;
  answer(value: unknown): void;
}

export function QuestionCard({ question, answer }: Asked): ReactElement {
  const styles = useStyles();
  const { title, message, choices, dismiss = 'Cancel', dismissFirst } = question;
  return (
    <Overlay title={title} onClose={() => dismiss && answer(null)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card style={[styles.dialog, (!dismiss || dismissFirst) && styles.withoutDismiss]}>
          <View style={styles.words}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {!!message && <Text color="secondary">{message}</Text>}
          </View>
          {dismiss && dismissFirst && <Button label={dismiss} onPress={() => answer(null)} />}
          {choices.map(({ value, ...button }) => (
            <Button key={button.label} {...button} onPress={() => answer(value)} />
          ))}
          {dismiss && !dismissFirst && <Button kind="quiet" label={dismiss} onPress={() => answer(null)} />}
        </Card>
      </ScrollView>
    </Overlay>
  );
}

/** iOS closes a picker or share sheet together with the modal that it was opened from, so there it is a plain view. */
function Overlay({ title, onClose, children }: { title: string; onClose(): void; children: ReactNode }): ReactElement {
  return Platform.OS === 'ios' ? (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ) : (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 56,
  },
  dialog: { width: '100%', maxWidth: 420, padding: 18, paddingBottom: 8 },
  withoutDismiss: { paddingBottom: 18 },
  words: { gap: 6, marginBottom: 6 },
}));
