import { ATTACHMENT_LABELS, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useNoticeStatus } from '@/components/AdvanceNotice/useNoticeStatus';
import { CopyTimesButton } from '@/components/Invoice/CopyTimesButton';
import { FileRow } from '@/components/Photos/FileRow';
import { useAddPhotos } from '@/components/Photos/useAddPhotos';
import { useAppNavigation } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ask } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';

const KINDS = ['rateCon', 'receipt'] as const;

export function PaperworkCard({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { id: stopId, truckNo, trailerNo, invoiceNote } = detail.stop;
  const add = { rateCon: useAddPhotos(stopId, 'rateCon'), receipt: useAddPhotos(stopId, 'receipt') };
  const notice = useNoticeStatus(detail);
  const papers = detail.attachments.filter(({ kind }) => kind in add);

  async function attach(): Promise<void> {
    const choices = KINDS.map((value) => ({ value, label: ATTACHMENT_LABELS[value], kind: 'secondary' as const }));
    const kind = await ask({ title: 'What is it?', choices });
    if (kind) await add[kind]();
  }

  return (
    <Card title="Paperwork">
      <Row
        icon="create-outline"
        title="Truck, note and BOL times"
        subtitle={
          joinWords(truckNo && `Truck ${truckNo}`, trailerNo && `Trailer ${trailerNo}`, invoiceNote) || 'All optional'
        }
        onPress={() => navigation.navigate('Paperwork', { stopId })}
      />
      {notice && (
        <Row
          icon="mail-outline"
          tone={notice.tone}
          title="Advance notice"
          subtitle={joinWords(notice.label, notice.to)}
          onPress={() => navigation.navigate('AdvanceNotice', { stopId })}
        />
      )}
      {papers.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
      <Button kind="secondary" icon="attach-outline" label="Add rate con or receipt" onPress={attach} />
      {detail.stamps.length > 0 && <CopyTimesButton detail={detail} />}
    </Card>
  );
}
