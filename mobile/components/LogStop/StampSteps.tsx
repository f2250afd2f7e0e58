import { nextTapKind, STAMP_LABELS, TAP_KINDS, type StopDetail, type TapKind } from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { StampRow, UpcomingStamp } from '@/components/Stamps/StampRow';
import { Card } from '@/components/ui/Card';
import { useAccount } from '@/stores/hooks';
import { StampButton } from './StampButton';

export function StampSteps({ detail, timeZone }: { detail: StopDetail; timeZone: string }): ReactElement {
  const navigation = useAppNavigation();
  const { stamping } = useAccount();
  const stopId = detail.stop.id;
  const next = nextTapKind(detail);
  const nextIndex = next ? TAP_KINDS.indexOf(next) : TAP_KINDS.length;

  async function tap(kind: TapKind): Promise<void> {
    const stamp = await stamping.tap(stopId, kind);
    if (stamp?.kind === 'departed') navigation.navigate('StopSummary', { stopId });
  }

  return (
    <Card style={styles.card}>
      {TAP_KINDS.map((kind, index) => {
        if (index < nextIndex) return <StampRow key={kind} detail={detail} kind={kind} timeZone={timeZone} />;
        if (index > nextIndex) return <UpcomingStamp key={kind} kind={kind} />;
        return <StampButton key={kind} label={STAMP_LABELS[kind]} onPress={() => tap(kind)} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 10 } });
