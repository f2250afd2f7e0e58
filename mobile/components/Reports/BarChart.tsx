import { formatMoney, type PeriodTotals } from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Wrap } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { makeStyles } from '@/styles/theme';

const HEIGHT = 110;
/** Keeps a small amount in sight beside a large one. */
const LEAST_HEIGHT = 3;

interface Props {
  periods: PeriodTotals[];
  labelOf(period: PeriodTotals): string;
}

/** Billed beside paid. The table under it gives the same figures as text. */
export function BarChart({ periods, labelOf }: Props): ReactElement {
  const styles = useStyles();
  const topCents = Math.max(...periods.flatMap(({ billedCents, paidCents }) => [billedCents, paidCents]));
  const heightOf = (cents: number): { height: number } => ({
    height: cents > 0 ? Math.max(LEAST_HEIGHT, (cents / topCents) * HEIGHT) : 0,
  });
  const caption = (text: string): ReactElement => (
    <Text variant="small" color="secondary">
      {text}
    </Text>
  );
  return (
    <View role="img" aria-label="Bar chart of billed and paid">
      <View style={styles.legend}>
        {caption(formatMoney(topCents))}
        <Wrap>
          <View style={[styles.key, styles.billed]} />
          {caption('Billed')}
          <View style={[styles.key, styles.paid]} />
          {caption('Paid')}
        </Wrap>
      </View>
      <View style={styles.plot}>
        {periods.map(({ firstDay, billedCents, paidCents }) => (
          <View key={firstDay} style={styles.pair}>
            <View style={[styles.bar, styles.billed, heightOf(billedCents)]} />
            <View style={[styles.bar, styles.paid, heightOf(paidCents)]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {periods.map((period) => (
          <Text
            key={period.firstDay}
            variant="tab"
            color="secondary"
            center
            maxFontSizeMultiplier={1.2}
            style={styles.tick}
          >
            {labelOf(period)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  key: { width: 10, height: 10, borderRadius: 3 },
  plot: {
    flexDirection: 'row',
    height: HEIGHT + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pair: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 1 },
  bar: { width: '36%', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  billed: { backgroundColor: colors.billableBar },
  paid: { backgroundColor: colors.green },
  axis: { flexDirection: 'row', marginTop: 4 },
  tick: { flex: 1 },
}));
