import { formatMoney, type PeriodTotals } from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  heading: string;
  periods: PeriodTotals[];
  nameOf(period: PeriodTotals): string;
}

export function TotalsTable({ heading, periods, nameOf }: Props): ReactElement {
  return (
    <Card>
      <View role="table" aria-label={`Totals by ${heading.toLowerCase()}`} style={styles.table}>
        <TableRow isHeader cells={[heading, 'Billed', 'Paid']} />
        {periods.map((period) => (
          <TableRow
            key={period.firstDay}
            cells={[nameOf(period), formatMoney(period.billedCents), formatMoney(period.paidCents)]}
          />
        ))}
      </View>
    </Card>
  );
}

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, column) => (
        <View key={column} role={isHeader ? 'columnheader' : 'cell'} style={column === 0 ? styles.name : styles.amount}>
          <Text
            variant={isHeader ? 'label' : column === 0 ? 'body' : 'figure'}
            color={isHeader || cell === formatMoney(0) ? 'secondary' : 'text'}
          >
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  name: { flexGrow: 1 },
  amount: { minWidth: '34%', alignItems: 'flex-end' },
});
