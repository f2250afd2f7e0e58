import type { Attachment } from '@detention/core';
import { isMissingFile } from '@/stores/account/unsent';
import { useUnsent } from '@/stores/hooks';

export function useFileState(file: Attachment | undefined): 'Uploaded' | 'Saved on this phone' | 'Missing' {
  const isMissing = useUnsent(file?.stopId).some((change) => change.record.id === file?.id && isMissingFile(change));
  if (isMissing) return 'Missing';
  return file?.uploaded ? 'Uploaded' : 'Saved on this phone';
}
