import {
  describeTerms,
  hasOwnTerms,
  isSameTerms,
  startingTerms,
  TERM_FIELDS,
  termsOf,
  type Broker,
  type Stop,
  type Terms,
  type User,
} from '@detention/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useAccount, useUser } from '@/stores/hooks';
import { termsFields, termsText, type StopTermsText } from './terms-fields';

export interface BrokerTerms {
  /** What picking the broker filled in, for as long as the form still holds it. */
  filled: { title: string; message: string } | null;
  /** The offer to keep changed terms for the broker. Null when there is nothing new to keep. */
  remembering: { brokerName: string; isOn: boolean; toggle(): void } | null;
  remember(terms: Terms): Promise<void>;
}

interface Source {
  broker: Broker | null | undefined;
  /** The broker that the driver picked on this form. One that the form began with fills nothing in. */
  pickedId: string | undefined;
  editing: Stop | undefined;
}

function filledWords(broker: Broker, user: User): BrokerTerms['filled'] {
  const whose = hasOwnTerms(broker) ? 'Their' : 'Your usual';
  return { title: `${whose} terms are filled in`, message: describeTerms(startingTerms(broker, user)) };
}

/** Fills a stop's form with the terms of the broker that is picked, and keeps changed ones for next time. */
export function useBrokerTerms<Values extends StopTermsText, Output>(
  wholeForm: UseFormReturn<Values, unknown, Output>,
  { broker, pickedId, editing }: Source,
): BrokerTerms {
  const { control, setValue } = wholeForm as unknown as UseFormReturn<StopTermsText>;
  const user = useUser();
  const { planning } = useAccount();
  const typed = termsFields.safeParse(useWatch({ control })).data;
  const { dirtyFields } = useFormState({ control });
  const holdsBrokersTerms = useRef(false);
  const [filledFor, setFilledFor] = useState<string | null>(null);
  const [choice, setChoice] = useState<boolean | null>(null);
  const isPicked = broker?.id === pickedId;
  const isAsRemembered = !broker || !typed || isSameTerms(typed, startingTerms(broker, user));

  const fillIn = useEffectEvent(() => {
    if (!broker) return;
    if (!isPicked) holdsBrokersTerms.current ||= hasOwnTerms(broker) && isAsRemembered;
    // A broker with no terms leaves what the driver typed, but never another broker's.
    if (!isPicked || !(hasOwnTerms(broker) || holdsBrokersTerms.current)) return;
    const text = termsText(startingTerms(broker, user));
    for (const field of TERM_FIELDS) setValue(field, text[field], { shouldDirty: true, shouldValidate: true });
    holdsBrokersTerms.current = hasOwnTerms(broker);
    setFilledFor(broker.id);
  });
  useEffect(() => fillIn(), [broker?.id, isPicked]);

  const isOffered = !isAsRemembered && TERM_FIELDS.some((field) => field in dirtyFields);
  // Mending an old stop should not rewrite what the broker pays today.
  const isOn = choice ?? !(editing?.termsConfirmed && broker && hasOwnTerms(broker));
  return {
    filled: broker?.id === filledFor && isAsRemembered ? filledWords(broker, user) : null,
    remembering: isOffered ? { brokerName: broker.name, isOn, toggle: () => setChoice(!isOn) } : null,
    async remember(terms) {
      if (isOffered && isOn) await planning.saveBroker(termsOf(terms), broker);
    },
  };
}
