import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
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

interface Asked {
  question: Question<unknown>;
  answer(value: unknown): void;
}

const useAsked = create<Asked[]>(() => []);

/** Asks in the app's own dialog, one question at a time. Aborting `signal` takes the question back. */
export function ask<const Value>(question: Question<Value>, signal?: AbortSignal): Promise<Value | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const asked: Asked = {
      question,
      answer(value) {
        useAsked.setState((all) => all.filter((each) => each !== asked), true);
        resolve(value as Value | null);
      },
    };
    signal?.addEventListener('abort', () => asked.answer(null));
    useAsked.setState((all) => [...all, asked], true);
  });
}

/** Answers null to every open question. */
export function withdrawQuestions(): void {
  useAsked.getState().forEach(({ answer }) => answer(null));
}

interface Confirmation extends Omit<Question<true>, 'choices'> {
  label: string;
  kind?: ButtonKind;
}

export async function confirm({ label, kind, ...question }: Confirmation): Promise<boolean> {
  return (await ask({ ...question, choices: [{ value: true, label, kind }] })) === true;
}

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const asked = useAsked((all) => all[0]);
  if (!asked) return null;
  const { title, message, choices, dismiss = 'Cancel', dismissFirst } = asked.question;
  return (
    <Overlay title={title} onClose={() => dismiss && asked.answer(null)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card style={[styles.dialog, (!dismiss || dismissFirst) && styles.withoutDismiss]}>
          <View style={styles.words}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {!!message && <Text color="secondary">{message}</Text>}
          </View>
          {dismiss && dismissFirst && <Button label={dismiss} onPress={() => asked.answer(null)} />}
          {choices.map(({ value, ...button }) => (
            <Button key={button.label} {...button} onPress={() => asked.answer(value)} />
          ))}
          {dismiss && !dismissFirst && <Button kind="quiet" label={dismiss} onPress={() => asked.answer(null)} />}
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
