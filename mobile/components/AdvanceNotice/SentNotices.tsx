import {
  advanceNoticeRecipients,
  formatDateTime,
  joinAddresses,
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

/** With more than one notice, lets the driver take a wrong one off the invoice. */
export function SentNotices({ detail }: { detail: StopDetail }): ReactElement | null {
  const { claims } = useAccount();
  if (detail.advanceNotices.length < 2) return null;

  async function remove(notice: AdvanceNotice): Promise<void> {
    const message = 'Your invoice will not name it. An email that has left is not called back.';
    if (await confirm({ title: 'Remove this notice?', message, label: 'Remove notice', kind: 'danger' }))
      await claims.removeAdvanceNotice(notice);
  }

  function fateOf({ status, sentAt }: AdvanceNotice): string {
    if (status === 'failed') return 'Failed';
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
