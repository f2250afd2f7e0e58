import {
  dollarsText,
  formatMoney,
  isTakenBack,
  LAST_NOTICE,
  newPaymentId,
  paidCentsSchema,
  parseDollars,
  receivedCents,
  typedDollarsSchema,
  type Claim,
  type ClaimChange,
  type Payment,
  type WallTime,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { ask, confirm } from '@/components/ui/Dialog';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { dayOf, daySchema } from './DayField';

export interface PaymentForm {
  state: {
    control: Control<{ cents: string; receivedAt: WallTime | null }, unknown, { cents: number; receivedAt: string }>;
    amountHint: string;
  };
  handlers: Record<'save' | 'remove', () => Promise<void>>;
}

const NO_NOTICES_LEFT = 'No notices are left to go, so you would ask the broker for it yourself.';

const AFTER_REMOVAL = {
  open: ' The claim opens again, and notices that are left go out.',
  denied: ' Its stop was deleted, so the claim closes as denied.',
  withdrawn: ' The claim is withdrawn again.',
};

/** Adds a payment, or mends `mended`. */
export function usePaymentForm(claim: Claim, mended: Payment | undefined): PaymentForm {
  const navigation = useAppNavigation();
  const { claims, device, serverClock } = useAccount();
  const canChase = useStopDetail(claim.stopId) !== null && claim.status !== 'withdrawn' && !isTakenBack(claim);
  // As the form opened, so that saving twice makes one payment.
  const [known] = useState(claim.payments);
  const timeZone = device.timeZone();
  const nowMs = serverClock.now();
  const paidBesides = (id?: string): number =>
    receivedCents({ payments: claim.payments.filter((payment) => payment.id !== id) });
  const owedBesides = (id?: string): number => Math.max(0, claim.amountCents - paidBesides(id));
  const othersCents = paidBesides(mended?.id);
  const owedCents = owedBesides(mended?.id);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        cents: typedDollarsSchema(paidCentsSchema),
        receivedAt: daySchema({ timeZone, stopAt: claim.stopAt, nowMs }),
      }),
    ),
    defaultValues: {
      cents: mended || owedCents > 0 ? dollarsText(mended?.cents ?? owedCents) : '',
      receivedAt: dayOf(mended?.receivedAt ?? nowMs, timeZone),
    },
  });
  const shortCents = owedCents - (parseDollars(useWatch({ control: form.control, name: 'cents' })) ?? owedCents);

  /** What the payment does to the claim's status. Null if the driver backs out. */
  async function decide(cents: number, openCents: number): Promise<Pick<ClaimChange, 'status'> | null> {
    if (cents === mended?.cents) return {};
    if (cents > openCents) {
      const message = `Only ${formatMoney(openCents)} is open on this claim.`;
      const isSure = await confirm({
        title: `Did you receive ${formatMoney(cents)}?`,
        message,
        label: 'Yes, save it',
        dismiss: 'Check the amount',
      });
      if (!isSure) return null;
    }
    if (mended && claim.status === 'withdrawn') return {};
    if (cents >= openCents || !canChase) return { status: 'paid' };
    const rest = formatMoney(openCents - cents);
    const hasNoticesLeft = !claim.selfSent && claim.noticesSent < LAST_NOTICE;
    const status = await ask({
      title: `${rest} is still open`,
      message: hasNoticesLeft ? `Notices that are left would ask for the ${rest}.` : NO_NOTICES_LEFT,
      choices: [
        { value: 'open', label: 'Chase the rest' },
        { value: 'paid', label: 'Close as paid', kind: 'secondary' },
      ],
    });
    // Saying "open" of an open claim could undo a close on the other phone.
    return status && (status === 'open' && claim.status === 'open' ? {} : { status });
  }

  const save = useSubmit(form, async (payment) => {
    const id = mended?.id ?? newPaymentId(known, payment);
    const decision = await decide(payment.cents, owedBesides(id));
    if (!decision) return;
    await claims.change(claim.id, { payment: { id, ...payment }, ...decision });
    navigation.goBack();
  });

  function statusAfterRemoval(): keyof typeof AFTER_REMOVAL | undefined {
    if (claim.status !== 'paid' || owedCents === 0) return undefined;
    if (canChase) return 'open';
    if (othersCents > 0) return undefined;
    return isTakenBack(claim) ? 'withdrawn' : 'denied';
  }

  async function remove(): Promise<void> {
    const status = statusAfterRemoval();
    const message = `It comes off your reports.${status ? AFTER_REMOVAL[status] : ''}`;
    if (!(await confirm({ title: 'Remove this payment?', message, label: 'Remove payment', kind: 'danger' }))) return;
    await claims.change(claim.id, { removePayment: mended?.id, status });
    form.reset();
    navigation.goBack();
  }

  const amountHint = joinWords(
    `Billed ${formatMoney(claim.amountCents)}`,
    othersCents > 0 && `${formatMoney(othersCents)} received`,
    shortCents > 0 && `${formatMoney(shortCents)} short`,
  );
  return { state: { control: form.control, amountHint }, handlers: { save, remove } };
}
