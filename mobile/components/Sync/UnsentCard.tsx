import { attachmentLabel, formatPlural, STAMP_LABELS } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { stopSubtitle } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Columns, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { stopIdOf, type UnsentChange } from '@/stores/account/unsent';
import { useAccount, useLocalQuery, useStopDetail } from '@/stores/hooks';
import { syncStatusOf } from './useSyncStatus';
import { formatShare } from './useUploadNote';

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
  const { unsent, sync } = useAccount();
  const share = useStore(sync.uploading, (moving) => (moving?.id === change.record.id ? moving.share : null));
  const note = share === null ? change.delay?.message : `Uploading: ${formatShare(share)}`;
  const stopId = stopIdOf(change);
  const detail = useStopDetail(stopId);
  const { icon, tone } = syncStatusOf([change]);
  const title = `${nameOf(change)}${change.removes ? ' deleted' : ''}`;
  const isDeleted = change.failure?.code === 'deleted';
  const { data: lostFiles } = useLocalQuery(['files lost with', stopId, isDeleted], async () =>
    stopId && isDeleted ? unsent.filesLostWith(stopId) : null,
  );

  async function keep(): Promise<void> {
    if (!stopId || !lostFiles) return;
    const question = {
      title: `${formatPlural(lostFiles.length, 'file')} can't be kept`,
      message: `Deleted with the stop, and not on this phone: ${lostFiles.map((file) => attachmentLabel(file)).join(', ')}.`,
      label: 'Keep the rest',
    };
    if (lostFiles.length === 0 || (await confirm(question))) await unsent.keepAsNewStop(stopId);
  }

  async function discard(): Promise<void> {
    const message = 'This phone goes back to what the server has. A stamp or photo that never reached it is lost.';
    if (await confirm({ title: `Discard: ${title}?`, message, label: 'Discard', kind: 'danger' }))
      await unsent.discard(change);
  }

  return (
    <ListCard>
      <Row icon={icon} tone={tone} title={title} subtitle={detail && stopSubtitle(detail)} />
      {!change.failure && !!note && <Text color="secondary">{note}</Text>}
      {change.failure && (
        <>
          <Text color="red">{change.failure.message}</Text>
          <Columns>
            {lostFiles && <Button kind="secondary" label="Keep the stop" onPress={keep} />}
            {(!isDeleted || lostFiles === null) && (
              <Button kind="secondary" label="Retry" onPress={() => unsent.retry(({ seq }) => seq === change.seq)} />
            )}
            <Button kind="danger" label="Discard" onPress={discard} />
          </Columns>
        </>
      )}
    </ListCard>
  );
}
