import type { Attachment } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useAccount } from '@/stores/hooks';

export function AttachmentImage({ attachment, ...image }: { attachment: Attachment } & ImageProps): ReactElement {
  const { attachments } = useAccount();
  const { data: uri } = useQuery({
    queryKey: ['attachmentUri', attachment.id],
    queryFn: () => attachments.uri(attachment),
    staleTime: Infinity,
  });
  // Memory only, so that signing out leaves no copy in a disk cache.
  return <Image source={uri} cachePolicy="memory" {...image} />;
}
