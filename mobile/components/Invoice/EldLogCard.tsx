import { attachmentRoom, type Attachment, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ask } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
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
        <LogRow key={log.id} log={log} />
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

function LogRow({ log }: { log: Attachment }): ReactElement {
  const navigation = useAppNavigation();
  const { attachments } = useAccount();
  const isPdf = log.mime === 'application/pdf';

  async function managePdf(): Promise<void> {
    const choice = await ask({
      title: 'ELD log',
      message: 'Removing it ends its link on any invoice that you already sent.',
      choices: [
        ...(log.remoteUrl ? [{ value: 'open', label: 'Open the PDF' }] : []),
        { value: 'remove', label: 'Remove', kind: 'danger' },
      ],
    });
    if (choice === 'open' && log.remoteUrl) await Linking.openURL(log.remoteUrl);
    if (choice === 'remove') await attachments.remove(log);
  }

  return (
    <Row
      icon={isPdf ? 'document-text-outline' : 'image-outline'}
      title={isPdf ? 'PDF' : 'Screenshot'}
      subtitle={log.uploaded ? 'Uploaded' : 'Saved on this phone'}
      onPress={isPdf ? managePdf : () => navigation.navigate('Photo', { stopId: log.stopId, attachmentId: log.id })}
    />
  );
}
