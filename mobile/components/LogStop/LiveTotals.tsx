import {
  detentionSoFar,
  formatElapsed,
  formatMinutes,
  formatMoney,
  formatRate,
  formatTimeNear,
  payPhrases,
  standingStamps,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/components/ui/useClockValue';
import { makeStyles } from '@/styles/theme';

interface Props {
  detail: StopDetail;
}

/** Each part follows the clock by itself, so the ticking timer renders nothing but its own tile. */
export function LiveTotals({ detail, timeZone }: Props & { timeZone: string }): ReactElement {
  return (
    <>
      <Columns gap={6}>
        <OnSiteTile detail={detail} />
        <BillableTile detail={detail} />
        <OwedTile detail={detail} />
      </Columns>
      <FreeTimeBar detail={detail} timeZone={timeZone} />
    </>
  );
}

function OnSiteTile({ detail }: Props): ReactElement {
  const { arrived } = standingStamps(detail.stamps);
  const elapsed = useClockValue((nowMs) => formatElapsed(arrived ? nowMs - Date.parse(arrived.at) : 0));
  return <StatTile icon="time-outline" value={elapsed} label="On site" />;
}

function BillableTile({ detail }: Props): ReactElement {
  const minutes = useClockValue((nowMs) => detentionSoFar(detail, nowMs)?.billableMin ?? 0);
  return <StatTile icon="hourglass-outline" value={formatMinutes(minutes)} label="Billable" />;
}

function OwedTile({ detail }: Props): ReactElement {
  const cents = useClockValue((nowMs) => detentionSoFar(detail, nowMs)?.payCents ?? 0);
  return <StatTile icon="cash-outline" value={formatMoney(cents)} label="Owed so far" color="green" />;
}

function FreeTimeBar({ detail, timeZone }: Props & { timeZone: string }): ReactElement {
  const styles = useStyles();
  const { freeMin, rateCents, agreedCents } = detail.stop;
  // The terms in full would push the next stamp out of view.
  const rate = payPhrases(detail.stop).length > 0 ? "Broker's terms" : formatRate(rateCents);
  const waitMin = useClockValue((nowMs) => detentionSoFar(detail, nowMs)?.waitMin ?? 0);
  const detention = detentionSoFar(detail, 0);
  const usedMin = Math.min(waitMin, freeMin);
  const words = detention
    ? `Free time ${waitMin >= freeMin ? 'ended' : 'ends'} ${formatTimeNear(detention.freeEndsMs, detention.startMs, timeZone)}`
    : `${formatMinutes(freeMin)} of free time`;
  return (
    <Card style={styles.card}>
      <View
        role="progressbar"
        aria-label="Free time used"
        aria-valuemin={0}
        aria-valuemax={freeMin}
        aria-valuenow={usedMin}
        style={styles.track}
      >
        <View style={[styles.free, { flex: usedMin }]} />
        <View style={[waitMin > freeMin && styles.billable, { flex: Math.abs(waitMin - freeMin) }]} />
      </View>
      <View style={styles.words}>
        <Text variant="small" color="secondary">
          {words}
        </Text>
        <Text variant="small" color="secondary">
          {agreedCents ? `${formatMoney(agreedCents)} agreed` : rate}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 6, paddingVertical: 12 },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  free: { backgroundColor: colors.green },
  billable: { backgroundColor: colors.billableBar },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
}));
