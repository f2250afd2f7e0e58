import { formatMoney, type ToInvoice } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { stopSubtitle } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useClockValue } from '@/components/ui/useClockValue';
import { useDeadline, useToInvoice } from './useToInvoice';

/** "$175.00 to invoice", with its deadline, for each stop that waits. Nothing when none does. */
export function ToInvoiceList({ shownAtFirst = 3 }: { shownAtFirst?: number }): ReactElement | null {
  const waiting = useToInvoice();
  const [showsAll, setShowsAll] = useState(false);
  const inTime = useClockValue((nowMs) => waiting.filter(({ dueMs }) => dueMs >= nowMs).length);
  if (waiting.length === 0) return null;
  // The next deadline leads, and those that have passed come last.
  const byUrgency = [...waiting.slice(0, inTime).reverse(), ...waiting.slice(inTime)];
  const shown = showsAll ? byUrgency : byUrgency.slice(0, shownAtFirst);
  return (
    <Card>
      {shown.map((item) => (
        <ToInvoiceRow key={item.detail.stop.id} item={item} />
      ))}
      {shown.length < waiting.length && (
        <Button kind="quiet" label={`Show ${waiting.length - shown.length} more`} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

function ToInvoiceRow({ item }: { item: ToInvoice }): ReactElement {
  const navigation = useAppNavigation();
  const { isPast, words } = useDeadline(item);
  return (
    <Row
      icon="receipt-outline"
      tone={isPast ? 'red' : 'amber'}
      title={`${formatMoney(item.amountCents)} to invoice`}
      subtitle={`${words}\n${stopSubtitle(item.detail)}`}
      onPress={() => navigation.navigate('StopSummary', { stopId: item.detail.stop.id })}
    />
  );
}
