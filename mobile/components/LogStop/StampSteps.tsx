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
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/components/routes';
import { StampRow, UpcomingStamp } from '@/components/Stamps/StampRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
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
          return (
            <Fragment key={kind}>
              <StampButton label={STAMP_LABELS[kind]} onPress={() => tap(kind)} />
              {offer?.kind === kind && (
                <>
                  <Text variant="small" color="secondary" center>
                    {`That stamps now. You ${kind === 'arrived' ? 'reached' : 'left'} the zone earlier:`}
                  </Text>
                  <Button
                    kind="secondary"
                    icon="navigate-outline"
                    label={`Use ${crossedAt}`}
                    onPress={() => tap(kind, offer.atMs)}
                  />
                </>
              )}
            </Fragment>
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
