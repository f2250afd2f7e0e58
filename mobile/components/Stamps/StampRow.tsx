import {
  describePosition,
  floorTo,
  formatStampTime,
  HOUR_MS,
  isFarFromPin,
  locationCaveat,
  metersFromPin,
  sitePin,
  STAMP_LABELS,
  standingStamps,
  TAP_KINDS,
  type StampKind,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { Icon } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClockValue } from '@/components/ui/useClockValue';
import { useAccount } from '@/stores/hooks';
import { makeStyles } from '@/styles/theme';

interface Props {
  detail: StopDetail;
  kind: StampKind;
  timeZone: string;
}

/** A stamp that was made, or one that was passed over. A tap opens it to edit or type in. */
export function StampRow({ detail, kind, timeZone }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { stamping, device } = useAccount();
  const stamp = standingStamps(detail.stamps)[kind];
  // Days and zones change on the hour.
  const nowMs = useClockValue((epochMs) => floorTo(epochMs, HOUR_MS));
  const isLocating = useStore(stamping.store, ({ locatingIds }) => locatingIds.includes(stamp?.id ?? ''));
  const pin = sitePin(detail);
  const isWeak = stamp && !isLocating && (locationCaveat(stamp) !== null || isFarFromPin(metersFromPin(stamp, pin)));

  function open(): void {
    // The second half of a double tap lands here, where the button just was.
    if (!stamping.store.getState().resting) navigation.navigate('Stamp', { stopId: detail.stop.id, kind });
  }

  return (
    <Touchable onPress={open} style={styles.row} testID={`stamp-${kind}`}>
      <View style={[styles.circle, stamp && styles.done]}>
        <Icon name={stamp ? 'checkmark' : 'remove'} size={18} color={stamp ? 'onGreen' : 'secondary'} />
      </View>
      <View style={styles.words}>
        <Wrap>
          <Text variant="strong">{STAMP_LABELS[kind]}</Text>
          {stamp?.originalAt && <Tag label="edited" tone="amber" />}
          <Text variant="figure" color={stamp ? 'text' : 'green'} style={styles.time}>
            {stamp ? formatStampTime(stamp, detail.stamps, timeZone, { nowMs, timeZone: device.timeZone() }) : 'Add'}
          </Text>
        </Wrap>
        <Text variant="small" color={isWeak ? 'amber' : 'secondary'}>
          {!stamp ? 'Not recorded' : isLocating ? 'Time saved. Finding GPS…' : describePosition(stamp, pin)}
        </Text>
      </View>
    </Touchable>
  );
}

/** A button whose turn has not come. */
export function UpcomingStamp({ kind }: { kind: (typeof TAP_KINDS)[number] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="button" aria-disabled aria-label={STAMP_LABELS[kind]} style={[styles.row, styles.upcoming]}>
      <View style={styles.circle}>
        <Text variant="smallStrong" color="secondary" maxFontSizeMultiplier={1.2}>
          {TAP_KINDS.indexOf(kind) + 1}
        </Text>
      </View>
      <Text variant="strong" color="secondary">
        {STAMP_LABELS[kind]}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  upcoming: { minHeight: 40 },
  circle: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 1.5,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.green, borderColor: colors.green },
  words: { flex: 1 },
  time: { flexGrow: 1, textAlign: 'right' },
}));
