import { attachmentRoom, isPrinted, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/styles/theme';
import { AttachmentImage } from './AttachmentImage';
import { FileRow } from './FileRow';
import { useAddPhotos } from './useAddPhotos';

export function PhotosCard({ detail }: { detail: StopDetail }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const stopId = detail.stop.id;
  const addPhotos = useAddPhotos(stopId);
  const bols = detail.attachments.filter(({ kind }) => kind === 'bol');
  if (bols.length === 0) {
    return (
      <Banner
        title="No signed BOL yet"
        message="Brokers ask for in and out times on it."
        action={{ label: 'Add', onPress: addPhotos }}
      />
    );
  }
  return (
    <Card title={`BOL photos · ${bols.length} of ${bols.length + attachmentRoom('bol', detail.attachments)}`}>
      <Wrap>
        {bols.filter(isPrinted).map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`BOL photo ${index + 1}, ${photo.uploaded ? 'uploaded' : 'not uploaded yet'}`}
            onPress={() => navigation.navigate('Photo', { stopId, attachmentId: photo.id })}
          >
            <AttachmentImage attachment={photo} style={styles.thumbnail} accessibilityLabel="" />
            <View style={styles.badge}>
              <IconBadge
                size={24}
                name={photo.uploaded ? 'cloud-done-outline' : 'phone-portrait-outline'}
                tone={photo.uploaded ? 'green' : 'neutral'}
              />
            </View>
          </Touchable>
        ))}
      </Wrap>
      {bols.map((file) => !isPrinted(file) && <FileRow key={file.id} file={file} />)}
      <Button kind="secondary" icon="camera-outline" label="Add a BOL photo" onPress={addPhotos} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  thumbnail: { width: 70, height: 92, borderRadius: 10, backgroundColor: colors.neutralTint },
  badge: { position: 'absolute', right: 4, bottom: 4 },
}));
