import { attachmentLabel, STAMP_LABELS } from '@detention/core';
import type { ReactElement } from 'react';
import { stopSubtitle } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Columns, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { stopIdOf, type UnsentChange } from '@/stores/account/unsent';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { syncStatusOf } from './useSyncStatus';

const NOUNS = {
  user: 'Profile',
  pin: 'Facility pin',
  stop: 'Stop',
  advanceNotice: 'Advance notice',
  claim: 'Claim',
  rating: 'Rating',
};

function nameOf({ type, record }: UnsentChange): string {
  if (type === 'stamp') return `${STAMP_LABELS[record.kind]} stamp`;
  if (type === 'attachment') return attachmentLabel(record);
  return type === 'broker' || type === 'facility' ? record.name : NOUNS[type];
}

export function UnsentCard({ change }: { change: UnsentChange }): ReactElement {
  const { unsent } = useAccount();
  const stopId = stopIdOf(change);
  const detail = useStopDetail(stopId);
  const { icon, tone } = syncStatusOf([change]);
  const title = `${nameOf(change)}${change.removes ? ' deleted' : ''}`;
  const deletedStopId = change.failure?.code === 'deleted' && detail ? detail.stop.id : null;

  async function discard(): Promise<void> {
    const message = 'This phone goes back to what the server has. A stamp or photo that never reached it is lost.';
    if (await confirm({ title: `Discard: ${title}?`, message, label: 'Discard', kind: 'danger' }))
      await unsent.discard(change);
  }

  return (
    <ListCard>
      <Row icon={icon} tone={tone} title={title} subtitle={detail && stopSubtitle(detail)} />
      {change.failure && (
        <>
          <Text color="red">{change.failure.message}</Text>
          <Columns>
            {deletedStopId ? (
              <Button kind="secondary" label="Keep the stop" onPress={() => unsent.keepAsNewStop(deletedStopId)} />
            ) : (
              <Button kind="secondary" label="Retry" onPress={() => unsent.retry(({ seq }) => seq === change.seq)} />
            )}
            <Button kind="danger" label="Discard" onPress={discard} />
          </Columns>
        </>
      )}
    </ListCard>
  );
}
