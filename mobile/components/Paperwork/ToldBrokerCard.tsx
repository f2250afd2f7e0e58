import { formatTime, stopTimeZone, toInstant, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';

/** An advance notice that went some other way than by our email. */
export function ToldBrokerCard({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { planning, device } = useAccount();
  const { id: stopId, toldBrokerAt } = detail.stop;
  if (!toldBrokerAt) {
    const record = (): Promise<void> => planning.update(stopId, { toldBrokerAt: toInstant(device.clock()) });
    return <Button kind="secondary" icon="call-outline" label="I told them by phone or app" onPress={record} />;
  }
  return (
    <Card>
      <Row
        icon="call-outline"
        title={`Told them at ${formatTime(toldBrokerAt, stopTimeZone(detail))}`}
        subtitle="It goes on your invoice. Tap to change or remove it."
        onPress={() => navigation.navigate('Paperwork', { stopId })}
      />
    </Card>
  );
}
