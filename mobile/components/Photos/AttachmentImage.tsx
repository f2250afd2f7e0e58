import type { Attachment } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { NoAnswer } from '@/stores/errors';
import { useAccount } from '@/stores/hooks';
import { useColors } from '@/styles/theme';
import { useFileState } from './useFileState';

export function AttachmentImage({ attachment, ...image }: { attachment: Attachment } & ImageProps): ReactElement {
  const { attachments } = useAccount();
  const backgroundColor = useColors().neutralTint;
  const isMissing = useFileState(attachment) === 'Missing';
  const { data: uri, isError } = useQuery({
    queryKey: ['attachmentUri', attachment.id, attachment.uploaded],
    // Fetched here, since a query that failed is tried again when the signal returns, and an image is not.
    async queryFn() {
      const found = await attachments.uri(attachment);
      if (found.startsWith('http') && !(await Image.prefetch(found, 'memory'))) throw new NoAnswer();
      return found;
    },
    staleTime: Infinity,
  });
  // Memory only, so that signing out leaves no copy in a disk cache.
  if (!isError) return <Image source={uri} cachePolicy="memory" {...image} />;
  return (
    <View style={[image.style as ViewStyle, styles.missing, { backgroundColor }]}>
      <Icon name="cloud-offline-outline" size={20} color="secondary" />
      <Text variant="small" color="secondary" center>
        {isMissing ? 'Missing' : 'Needs signal'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ missing: { alignItems: 'center', justifyContent: 'center', padding: 4 } });
