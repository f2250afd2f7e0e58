import { toInvoice, USUAL_SUBMIT_HOURS, type StopDetail, type ToInvoice } from '@detention/core';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';
import { useDeadline } from './useToInvoice';

/** When a stop's invoice is due. */
export function BillingDeadline({ detail }: { detail: StopDetail }): ReactElement | null {
  const item = toInvoice(detail);
  return item && <Deadline item={item} />;
}

/** For the foot of the screen, where a second tap on Departed can't land on it. */
export function NotBilling({ detail }: { detail: StopDetail }): ReactElement | null {
  const { planning } = useAccount();
  const { stop } = detail;
  const setNotBilling = (notBilling: boolean): Promise<void> => planning.update(stop.id, { notBilling });
  if (!toInvoice({ ...detail, stop: { ...stop, notBilling: false } })) return null;
  if (!stop.notBilling)
    return (
      <Button
        kind="secondary"
        icon="notifications-off-outline"
        label="Not billing this one"
        onPress={() => setNotBilling(true)}
      />
    );
  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title="Not billing this one"
      message="No reminders. You can still invoice it."
      action={{ label: 'Undo', onPress: () => setNotBilling(false) }}
    />
  );
}

function Deadline({ item }: { item: ToInvoice }): ReactElement {
  const { isPast, words } = useDeadline(item);
  const hours = item.detail.stop.submitWithinHours;
  return (
    <Card>
      <Row
        icon="alarm-outline"
        tone={isPast ? 'red' : 'amber'}
        title={words}
        subtitle={`${hours ? 'This broker wants' : 'Many brokers want'} it within ${hours ?? USUAL_SUBMIT_HOURS} h.`}
      />
    </Card>
  );
}
