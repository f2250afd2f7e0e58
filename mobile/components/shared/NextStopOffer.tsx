import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

export function NextStopOffer({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const sameLoadAs = detail.stop.id;
  return (
    <Card title="Where to next?">
      <Button
        kind="secondary"
        icon="repeat-outline"
        label="Next stop, same load"
        onPress={() => navigation.push('PlanStop', { sameLoadAs })}
      />
      <Button kind="secondary" icon="add" label="Plan the next stop" onPress={() => navigation.push('PlanStop')} />
    </Card>
  );
}
