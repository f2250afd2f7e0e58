import { DAY_MS, HOUR_MS, latestInvoice, toInstant, type Claim } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation, type Routes, type ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount } from '@/stores/hooks';
import { DayField, dayOf, daySchema } from './DayField';
import { WithClaim } from './WithClaim';

const USUAL_TERMS_MS = 30 * DAY_MS;
/** From noon to the end of the working day, so that no notice goes while the broker still has time. */
const UNTIL_EVENING_MS = 6 * HOUR_MS;

const WORDS = {
  payBy: {
    title: 'Approved',
    label: 'To be paid by',
    hint: 'Notices wait until the evening of this date.',
    undo: 'It is not approved',
    question: { title: 'Take the approval back?', message: 'Notices that are left go on.', label: 'Yes, take it back' },
  },
  selfSentAt: {
    title: 'You sent it',
    label: 'Date sent',
    hint: 'Reports count it as billed on this date.',
    undo: 'I did not send it',
    question: {
      title: 'Undo "I sent it myself"?',
      message: 'Things go back to how they were before.',
      label: 'Yes, undo it',
    },
  },
};

type Field = Routes['ClaimDate']['field'];

export function ClaimDateScreen({ route: { params } }: ScreenProps<'ClaimDate'>): ReactElement {
  return (
    <WithClaim claimId={params.claimId} title={WORDS[params.field].title}>
      {(claim) => <DateForm claim={claim} field={params.field} />}
    </WithClaim>
  );
}

function DateForm({ claim, field }: { claim: Claim; field: Field }): ReactElement {
  const navigation = useAppNavigation();
  const { claims, device, serverClock } = useAccount();
  const { title, label, hint, undo, question } = WORDS[field];
  const timeZone = device.timeZone();
  const nowMs = serverClock.now();
  const isApproval = field === 'payBy';
  const saved = isApproval ? claim.payBy : latestInvoice(claim).issuedAt;
  const form = useForm({
    resolver: zodResolver(
      z.object({ day: daySchema({ timeZone, stopAt: claim.stopAt, nowMs: isApproval ? undefined : nowMs }) }),
    ),
    defaultValues: { day: dayOf(saved ?? nowMs + USUAL_TERMS_MS, timeZone) },
  });
  const submit = useSubmit(form, async ({ day }) => {
    await claims.change(
      claim.id,
      isApproval ? { payBy: toInstant(Date.parse(day) + UNTIL_EVENING_MS) } : { selfSentAt: day },
    );
    navigation.goBack();
  });

  async function takeBack(): Promise<void> {
    if (!(await confirm(question))) return;
    const leavesNothing = !isApproval && claim.invoices.filter(({ undone }) => !undone).length === 1;
    await claims.change(claim.id, { [field]: null });
    form.reset();
    if (leavesNothing) navigation.popTo('Tabs', { screen: 'Claims' });
    else navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={joinWords(claim.brokerName, `Load ${claim.loadNo}`)}
      footer={<Button label="Save date" onPress={submit} />}
    >
      <Card>
        <DayField control={form.control} name="day" label={label} hint={hint} />
      </Card>
      {saved && <Button kind="danger" label={undo} onPress={takeBack} />}
    </Screen>
  );
}
