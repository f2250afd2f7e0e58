import { toInvoice, USUAL_SUBMIT_HOURS, type StopDetail, type ToInvoice } from '@detention/core';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';
import { useDeadline } from './useToInvoice';

/** When a stop's invoice is due, and the way to let it go. */
export function BillingDeadline({ detail }: { detail: StopDetail }): ReactElement | null {
  const { planning } = useAccount();
  const { stop } = detail;
  const item = toInvoice({ ...detail, stop: { ...stop, notBilling: false } });
  const setNotBilling = (notBilling: boolean): Promise<void> => planning.update(stop.id, { notBilling });
  if (!item) return null;
  if (!stop.notBilling) return <Deadline item={item} onGiveUp={() => setNotBilling(true)} />;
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

function Deadline({ item, onGiveUp }: { item: ToInvoice; onGiveUp(): Promise<void> }): ReactElement {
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
      <Button kind="quiet" label="Not billing this one" onPress={onGiveUp} />
    </Card>
  );
}
