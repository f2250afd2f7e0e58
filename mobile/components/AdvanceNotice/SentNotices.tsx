import {
  advanceNoticeRecipients,
  formatDateTime,
  joinAddresses,
  noticesToBroker,
  stopTimeZone,
  type AdvanceNotice,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';

/** Lets the driver take a wrong notice off the invoice. */
export function SentNotices({ detail }: { detail: StopDetail }): ReactElement | null {
  const { claims } = useAccount();
  if (detail.advanceNotices.length === 0) return null;

  async function remove(notice: AdvanceNotice): Promise<void> {
    const message = 'Your invoice will not name it. An email that has left is not called back.';
    if (await confirm({ title: 'Remove this notice?', message, label: 'Remove notice', kind: 'danger' }))
      await claims.removeAdvanceNotice(notice);
  }

  function fateOf(notice: AdvanceNotice): string {
    const { status, sentAt } = notice;
    if (status === 'failed') return 'Failed';
    if (sentAt && !noticesToBroker(detail).includes(notice)) return 'To another broker, so not on the invoice';
    return sentAt ? formatDateTime(sentAt, stopTimeZone(detail)) : 'Queued';
  }

  return (
    <Card title="Your notices">
      {detail.advanceNotices.map((notice) => (
        <Row key={notice.id} title={joinAddresses(advanceNoticeRecipients(notice))} subtitle={fateOf(notice)}>
          <Button kind="quiet" label="Remove" onPress={() => remove(notice)} />
        </Row>
      ))}
    </Card>
  );
}
