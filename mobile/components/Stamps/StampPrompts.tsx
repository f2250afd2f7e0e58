import { STAMP_LABELS } from '@detention/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { ask } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/toast';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { cancelLabel, wordPinQuestion } from './pin-question';

/** Puts the stores' questions and news about stamps to the driver, whichever screen is open. */
export function StampPrompts(): null {
  const navigation = useAppNavigation();
  const { pinCheck, conflicts } = useAccount();
  const question = useStore(pinCheck.store, ({ questions }) => questions[0]);
  const stamps = useStopDetail(question?.stopId)?.stamps;
  const cancel = question && cancelLabel(question, stamps ?? []);

  useEffect(() => {
    if (!question || !cancel) return undefined;
    const asking = new AbortController();
    const { dismissal, ...words } = wordPinQuestion(question, cancel);
    void ask(words, asking.signal).then((answer) => {
      if (!asking.signal.aborted) question.answer(answer ?? dismissal);
    });
    return () => asking.abort();
  }, [question, cancel]);

  useEffect(
    () =>
      conflicts.subscribe(({ setAside }) => {
        if (!setAside) return;
        showToast({
          tone: 'amber',
          icon: 'phone-portrait-outline',
          title: setAside.removedAt ? 'Another phone removed this stamp' : "Another phone's stamp got there first",
          message: `Your ${STAMP_LABELS[setAside.kind]} is kept but not counted. Tap to choose.`,
          onPress: () => navigation.navigate('StopSummary', { stopId: setAside.stopId }),
        });
      }),
    [conflicts, navigation],
  );

  return null;
}
