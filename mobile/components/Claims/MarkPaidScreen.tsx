import {
  dollarsText,
  formatMoney,
  paidCentsSchema,
  parseDollars,
  readTypedTime,
  typedDollarsSchema,
  wallTimeAsUtc,
  wallTimeAt,
  type Claim,
  type WallTime,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Screen } from '@/components/ui/Screen';
import { FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useIsReachable } from '@/stores/hooks';
import { WithClaim } from './WithClaim';

/** Noon keeps a date the same day in every US zone. */
const atNoon = (wall: WallTime): WallTime => ({ ...wall, hour: 12, minute: 0, second: 0 });

function receivedOnSchema(today: WallTime, timeZone: string): z.ZodType<string, WallTime | null> {
  return z.custom<WallTime | null>().transform((typed, context) => {
    const day = typed && atNoon(typed);
    const read = day ? readTypedTime({ wall: day, pass: null }, timeZone) : { error: 'Enter the date.' };
    if ('error' in read) context.addIssue(read.error);
    else if (day && wallTimeAsUtc(day) > wallTimeAsUtc(today)) context.addIssue("The date can't be in the future.");
    return 'at' in read ? read.at : z.NEVER;
  });
}

export function MarkPaidScreen({ route }: ScreenProps<'MarkPaid'>): ReactElement {
  return (
    <WithClaim claimId={route.params.claimId} title="Mark paid">
      {(claim) => <PaymentForm claim={claim} />}
    </WithClaim>
  );
}

function PaymentForm({ claim }: { claim: Claim }): ReactElement {
  const navigation = useAppNavigation();
  const { claims, device, serverClock } = useAccount();
  const isReachable = useIsReachable();
  const timeZone = device.timeZone();
  const dayOf = (epochMs: number): WallTime => atNoon(wallTimeAt(epochMs, timeZone));
  const today = dayOf(serverClock.now());
  const form = useForm({
    resolver: zodResolver(
      z.object({ paidCents: typedDollarsSchema(paidCentsSchema), closedAt: receivedOnSchema(today, timeZone) }),
    ),
    defaultValues: {
      paidCents: dollarsText(claim.paidCents ?? claim.amountCents),
      closedAt: claim.status === 'paid' && claim.closedAt ? dayOf(Date.parse(claim.closedAt)) : today,
    },
  });
  const typedCents = parseDollars(useWatch({ control: form.control, name: 'paidCents' }));
  const shortfall = claim.amountCents - (typedCents ?? claim.amountCents);
  const submit = useSubmit(form, async (payment) => {
    await claims.setStatus(claim.id, { status: 'paid', ...payment });
    navigation.goBack();
  });
  return (
    <Screen
      title="Mark paid"
      subtitle={joinWords(claim.brokerName, `Load ${claim.loadNo}`)}
      footer={<Button label="Save payment" onPress={submit} />}
    >
      <Card>
        <FormText
          control={form.control}
          name="paidCents"
          label="Amount received"
          hint={joinWords(
            `Billed ${formatMoney(claim.amountCents)}`,
            shortfall > 0 && `${formatMoney(shortfall)} short`,
          )}
          inputMode="decimal"
          selectTextOnFocus
        />
        <Controller
          control={form.control}
          name="closedAt"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateTimeField
              mode="date"
              label="Date received"
              hint="The tax report counts it on this date."
              value={value}
              onChange={onChange}
              error={error?.message}
              timeZone={timeZone}
            />
          )}
        />
      </Card>
      {!isReachable && claim.nextNoticeAt && (
        <Banner
          icon="cloud-offline-outline"
          title="No signal"
          message="A notice may still go out before this phone reconnects."
        />
      )}
    </Screen>
  );
}
