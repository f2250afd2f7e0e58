import { attachmentRoom, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { FileRow } from '@/components/Photos/FileRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ask } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAccount, useEntitlement } from '@/stores/hooks';

export function EldLogCard({ detail }: { detail: StopDetail }): ReactElement {
  const gate = usePaywall();
  const { attachments } = useAccount();
  const { can } = useEntitlement();
  const logs = detail.attachments.filter(({ kind }) => kind === 'eld');

  async function attach(): Promise<void> {
    const source = await ask({
      title: 'Attach an ELD log',
      choices: [
        { value: 'document', label: 'Choose a PDF', icon: 'document-outline' },
        { value: 'gallery', label: 'Choose a screenshot', icon: 'images-outline', kind: 'secondary' },
      ],
    });
    if (source) await attachments.add(detail.stop.id, 'eld', source);
  }

  return (
    <Card title="ELD log">
      {logs.length === 0 && (
        <Text variant="small" color="secondary">
          A PDF or screenshot from any ELD backs up your times. The invoice links to it.
          {!can.eldLog && ' Part of Pro.'}
        </Text>
      )}
      {logs.map((log) => (
        <FileRow key={log.id} file={log} />
      ))}
      {attachmentRoom('eld', logs) > 0 && (
        <Button
          kind="secondary"
          icon={can.eldLog ? 'attach-outline' : 'lock-closed-outline'}
          label="Attach ELD log"
          onPress={() => gate('eldLog', attach)}
        />
      )}
    </Card>
  );
}
