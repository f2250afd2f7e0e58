import {
  googleMapsUrl,
  positionOf,
  sitePin,
  STAMP_LABELS,
  stampKindSchema,
  standingStamps,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { hasNativeMap, SiteMap } from '@/device/views';
import { useIsReachable } from '@/stores/hooks';
import { SIZES, useColors } from '@/styles/theme';
import { SiteDiagram } from './SiteDiagram';

export function MapCard({ detail }: { detail: StopDetail }): ReactElement | null {
  const navigation = useAppNavigation();
  const colors = useColors();
  const showsTiles = useIsReachable() && hasNativeMap;
  const pin = sitePin(detail);
  const standing = standingStamps(detail.stamps);
  const marks = stampKindSchema.options.flatMap((kind, index) => {
    const position = standing[kind] && positionOf(standing[kind]);
    return position ? [{ label: String(index + 1), name: STAMP_LABELS[kind], position }] : [];
  });
  const center = pin ?? marks[0]?.position;
  if (!center) return null;
  return (
    <Card title="Map">
      {showsTiles ? (
        <SiteMap
          pin={pin}
          markers={marks.map(({ name, position }) => ({ ...position, label: name }))}
          pinColor={colors.headerFrom}
          markerColor={colors.billableBar}
          style={styles.map}
        />
      ) : (
        <SiteDiagram pin={pin} marks={marks} />
      )}
      <Text variant="small" color="secondary">
        {joinWords(
          ...marks.map(({ label, name }) => !showsTiles && `${label} ${name}`),
          !pin ? 'No exact pin' : pin.setByDriver && 'You set the pin',
        )}
      </Text>
      <Button
        kind="quiet"
        icon="open-outline"
        label="Open in Google Maps"
        onPress={() => Linking.openURL(googleMapsUrl(center))}
      />
      {detail.facility && (
        <Button
          kind="quiet"
          icon="location-outline"
          label={pin ? 'Correct the pin' : 'Add the pin'}
          onPress={() => navigation.navigate('Pin', { stopId: detail.stop.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 180, borderRadius: SIZES.listRadius, overflow: 'hidden' } });
