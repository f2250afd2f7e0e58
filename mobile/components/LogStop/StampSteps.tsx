import {
  crossingOffer,
  formatTimeNear,
  isOnSite,
  nextTapKind,
  STAMP_LABELS,
  stopState,
  TAP_KINDS,
  type StopDetail,
  type TapKind,
} from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { StampRow, UpcomingStamp } from '@/components/Stamps/StampRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Row';
import { useClockValue } from '@/components/ui/useClockValue';
import { useAccount } from '@/stores/hooks';
import { StampButton } from './StampButton';

export function StampSteps({ detail, timeZone }: { detail: StopDetail; timeZone: string }): ReactElement {
  const navigation = useAppNavigation();
  const { stamping, crossings } = useAccount();
  const { crossing, leavingId } = useStore(crossings.store);
  const stopId = detail.stop.id;
  const inTurn = nextTapKind(detail);
  const isLeaving = leavingId === stopId && inTurn !== 'departed' && isOnSite(stopState(detail.stop, detail.stamps));
  const next = isLeaving ? 'departed' : inTurn;
  const nextIndex = next ? TAP_KINDS.indexOf(next) : TAP_KINDS.length;
  const offer = crossingOffer(detail, crossing);
  const crossedAt = useClockValue((nowMs) => offer && formatTimeNear(offer.atMs, nowMs, timeZone, { zone: false }));

  async function tap(kind: TapKind, crossedMs?: number): Promise<void> {
    const stamp = await stamping.tap(stopId, kind, { crossedMs, isLeaving });
    if (stamp) crossings.leadToDeparted(null);
    if (stamp?.kind === 'departed') navigation.navigate('StopSummary', { stopId });
  }

  return (
    <>
      <Card style={styles.card}>
        {TAP_KINDS.map((kind, index) => {
          if (index < nextIndex) return <StampRow key={kind} detail={detail} kind={kind} timeZone={timeZone} />;
          if (index > nextIndex) return <UpcomingStamp key={kind} kind={kind} />;
          const label = STAMP_LABELS[kind];
          if (offer?.kind !== kind || !crossedAt)
            return <StampButton key={kind} label={label} onPress={() => tap(kind)} />;
          const note = kind === 'arrived' ? 'when you got here' : 'when you left';
          return (
            <Columns key={kind}>
              <StampButton label={label} note="now" onPress={() => tap(kind)} />
              <StampButton
                label={crossedAt}
                note={note}
                name={`${crossedAt}, ${note}`}
                onPress={() => tap(kind, offer.atMs)}
              />
            </Columns>
          );
        })}
        {isLeaving && <Button kind="quiet" label="I'm still here" onPress={() => crossings.leadToDeparted(null)} />}
      </Card>
      {offer && offer.kind !== next && (
        <Banner
          icon="navigate-outline"
          title={`You left the zone at ${crossedAt}`}
          message='Stamps that you missed show as "not recorded".'
          action={{ label: 'Go to Departed', onPress: () => crossings.leadToDeparted(stopId) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 10 } });
