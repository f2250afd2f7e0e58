import { formatDistance, STAMP_LABELS } from '@detention/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { ask, type Question } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/stores/hooks';
import type { PinAnswer, PinQuestion } from '@/stores/stamps/pin-check';

function wordPinQuestion({ meters, facilityName, canMovePin, cancelsStamp }: PinQuestion): Question<PinAnswer> {
  if (meters === null) {
    return {
      title: 'Are you at the gate?',
      message: `The pin for ${facilityName} is only approximate. Set the real one, and the invoice can show that you were there.`,
      choices: [{ value: 'movePin', label: 'Set the pin here' }],
      dismiss: 'Not now',
    };
  }
  const movePin = { value: 'movePin', kind: 'secondary', label: "I'm at the gate: move the pin here" } as const;
  return {
    title: `You are ${formatDistance(meters)} from the pin`,
    message: `Is this ${facilityName}? If you confirm, Arrived keeps the time of your tap and the invoice shows the distance.`,
    choices: [{ value: 'confirm', label: 'Confirm Arrived' }, ...(canMovePin ? [movePin] : [])],
    dismiss: cancelsStamp ? 'Cancel' : 'Wrong facility',
  };
}

/** Puts the stores' questions and news about stamps to the driver, whichever screen is open. */
export function StampPrompts(): null {
  const navigation = useAppNavigation();
  const { pinCheck, conflicts } = useAccount();
  const question = useStore(pinCheck.store, ({ questions }) => questions[0]);

  useEffect(() => {
    if (!question) return undefined;
    const asking = new AbortController();
    void ask(wordPinQuestion(question), asking.signal).then((answer) => {
      if (!asking.signal.aborted) question.answer(answer ?? 'cancel');
    });
    return () => asking.abort();
  }, [question]);

  useEffect(
    () =>
      conflicts.subscribe(({ setAside }) => {
        if (!setAside) return;
        showToast({
          tone: 'amber',
          icon: 'phone-portrait-outline',
          title: "Another phone's stamp got there first",
          message: `Your ${STAMP_LABELS[setAside.kind]} is kept but not counted. Tap to choose.`,
          onPress: () => navigation.navigate('StopSummary', { stopId: setAside.stopId }),
        });
      }),
    [conflicts, navigation],
  );

  return null;
}
