import { formatDistance, STAMP_LABELS, stampsInOrder, US_STATES, type Stamp } from '@detention/core';
import { facilityName } from '@/components/shared/stop-words';
import type { Question } from '@/components/ui/QuestionCard';
import type { PinAnswer, PinQuestion } from '@/stores/stamps/pin-check';

/** "Cancel", or "Cancel Arrived, Check-in and Dock In" when later stamps go with it. */
export function cancelLabel({ cancelsStamp }: PinQuestion, stamps: readonly Stamp[]): string {
  if (!cancelsStamp) return 'Wrong facility';
  const names = stampsInOrder(stamps).map(({ kind }) => STAMP_LABELS[kind]);
  const last = names.pop();
  return names.length > 0 ? `Cancel ${names.join(', ')} and ${last}` : 'Cancel';
}

const AT_THE_TAP = {
  who: 'You are',
  atGate: 'Are you at the gate?',
  setPin: 'Set the pin here',
  movePin: "I'm at the gate: move the pin here",
};
/** A facility can be chosen days later, from home, and its pin still goes where Arrived was tapped. */
const AFTERWARDS = {
  who: 'You arrived',
  atGate: 'Did you tap Arrived at the gate?',
  setPin: 'Set the pin there',
  movePin: 'That was the gate: pin it',
};

/** `dismissal` is the answer that the dialog's way out stands for. */
export function wordPinQuestion(
  { finding, meters, facility, canSetPin, otherStop, cancelsStamp }: PinQuestion,
  cancel: string,
): Question<PinAnswer> & { dismissal: PinAnswer } {
  const words = cancelsStamp ? AT_THE_TAP : AFTERWARDS;
  const other = otherStop ? [{ value: 'otherStop', label: `I'm at ${facilityName(otherStop)}` } as const] : [];
  const atOther = otherStop ? ` You seem to be at ${facilityName(otherStop)}, which you have also planned.` : '';
  const isRemote = finding === 'remote';
  const kind = otherStop || isRemote ? 'secondary' : 'primary';

  if (finding !== 'far' && !isRemote) {
    const lack =
      finding === 'noPin' ? `${facility.name} has no pin` : `The pin for ${facility.name} is only approximate`;
    return {
      title: words.atGate,
      message: `${lack}. Set the real one, and the invoice can show that you were there.${atOther}`,
      choices: [...other, { value: 'movePin', label: words.setPin, kind }],
      dismiss: 'Not now',
      dismissal: 'confirm',
    };
  }
  const movePin = { value: 'movePin', kind: 'secondary', label: words.movePin } as const;
  const from = isRemote ? `${facility.city}, ${facility.state}` : 'the pin';
  return {
    title:
      meters === null
        ? `${words.who} far from ${US_STATES[facility.state]?.name}`
        : `${words.who} ${formatDistance(meters)} from ${from}`,
    message: `Is this ${facility.name}?${atOther} If you confirm, Arrived keeps its time and the invoice shows where you were.`,
    choices: [...other, { value: 'confirm', label: 'Confirm Arrived', kind }, ...(canSetPin ? [movePin] : [])],
    dismiss: cancel,
    dismissFirst: isRemote && !otherStop,
    dismissal: 'cancel',
  };
}
