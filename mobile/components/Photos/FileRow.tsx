import { attachmentLabel, type Attachment } from '@detention/core';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { ask } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';
import { useFileState } from './useFileState';

/** One attached file, to open or remove. */
export function FileRow({ file }: { file: Attachment }): ReactElement {
  const navigation = useAppNavigation();
  const { attachments } = useAccount();
  const isPdf = file.mime === 'application/pdf';
  const title = attachmentLabel(file);
  const state = useFileState(file);

  async function managePdf(): Promise<void> {
    const choice = await ask({
      title,
      message: 'Removing it ends its link on any invoice that you already sent.',
      choices: [
        ...(file.remoteUrl ? [{ value: 'open', label: 'Open the PDF' }] : []),
        { value: 'remove', label: 'Remove', kind: 'danger' },
      ],
    });
    if (choice === 'open' && file.remoteUrl) await Linking.openURL(file.remoteUrl);
    if (choice === 'remove') await attachments.remove(file);
  }

  return (
    <Row
      icon={isPdf ? 'document-text-outline' : 'image-outline'}
      title={title}
      subtitle={joinWords(isPdf ? 'PDF' : 'Picture', state)}
      onPress={isPdf ? managePdf : () => navigation.navigate('Photo', { stopId: file.stopId, attachmentId: file.id })}
    />
  );
}
