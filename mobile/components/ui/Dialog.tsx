import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { ButtonKind } from './Button';
import { QuestionCard, type Asked, type Question } from './QuestionCard';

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
  const asked = useAsked((all) => all[0]);
  return asked ? <QuestionCard {...asked} /> : null;
}
