import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatShare } from '@/components/Sync/useUploadNote';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { isWaitingUpload } from '@/stores/account/unsent';
import { useAccount, useUnsent } from '@/stores/hooks';
import { useAddPhotos } from './useAddPhotos';

/** Adds a photo. Its tag counts them, or says how one is getting on: the sync line is below a small screen's fold. */
export function BolButton({ detail }: { detail: StopDetail }): ReactElement {
  const addPhotos = useAddPhotos(detail.stop.id);
  const moving = useStore(useAccount().sync.uploading);
  const isPutOff = useUnsent(detail.stop.id).some((change) => isWaitingUpload(change) && change.delay);
  const photos = detail.attachments.filter(({ kind }) => kind === 'bol');
  const progress = moving && photos.some(({ id }) => id === moving.id) ? formatShare(moving.share) : null;
  return (
    <Button kind="secondary" icon="camera-outline" label={photos.length > 0 ? 'BOL' : 'BOL photo'} onPress={addPhotos}>
      {photos.length > 0 && (
        <Tag label={progress ?? (isPutOff ? 'Later' : String(photos.length))} tone={isPutOff ? 'amber' : 'green'} />
      )}
    </Button>
  );
}
