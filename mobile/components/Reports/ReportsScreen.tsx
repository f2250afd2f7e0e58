import { formatMoney, REPORT_BASIS, weeklyReport } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { SyncBanner, WhenRestored } from '@/components/Sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Later } from '@/components/ui/Later';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClockValue } from '@/components/ui/useClockValue';
import type { Ledger } from '@/stores/claims/reports';
import { useAccount, useLocalQuery } from '@/stores/hooks';
import { SIZES } from '@/styles/theme';
import { BarChart } from './BarChart';
import { hourOf, recentLedger } from './recent-ledger';
import { reportPage, type ReportKind } from './report-page';
import { TotalsTable } from './TotalsTable';

const KINDS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'tax', label: 'Tax year' },
] as const;

export function ReportsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { reports, sync } = useAccount();
  const hour = useClockValue(hourOf);
  const { data: ledger } = useLocalQuery(...recentLedger(reports, hour));
  const thisWeek = ledger?.claims.length ? weeklyReport(ledger.claims, ledger.today, 1).total : null;
  return (
    <Screen
      title="Reports"
      subtitle={thisWeek ? `${formatMoney(thisWeek.billedCents)} billed this week` : 'Detention billed and paid'}
      back={false}
      actions={<ProfileButton />}
      onRefresh={sync.syncNow}
    >
      <SyncBanner />
      {!ledger ? (
        <Skeleton />
      ) : ledger.claims.length > 0 ? (
        <ReportPages recent={ledger} />
      ) : (
        <WhenRestored>
          <EmptyState
            icon="bar-chart-outline"
            title="Nothing billed yet"
            message="Send an invoice, or record that you sent it yourself. Your weekly totals and tax report then show here."
            action={{ label: 'Go to your stops', onPress: () => navigation.navigate('Tabs', { screen: 'Stops' }) }}
          />
        </WhenRestored>
      )}
    </Screen>
  );
}

const OPENING = { kind: 'weekly' as ReportKind, step: 0 };

/** The opening page needs only recent claims. The rest are read when the driver leaves it. */
function ReportPages({ recent }: { recent: Ledger }): ReactElement {
  const { reports } = useAccount();
  const [wanted, show] = useState(OPENING);
  const needsAll = wanted !== OPENING;
  const { data: all } = useLocalQuery(['ledger', recent.today, needsAll], async () =>
    needsAll ? reports.readLedger() : null,
  );
  const { kind, step } = all ? wanted : OPENING;
  const { report, title, periods, rows, periodHeading, nameOf, labelOf, hasEarlier, hasLater } = reportPage(
    all ?? recent,
    kind,
    step,
  );
  return (
    <>
      <Card>
        <Chips<ReportKind>
          label="Report"
          options={KINDS}
          value={wanted.kind}
          onChange={(next) => show({ kind: next, step: 0 })}
        />
        <View style={styles.pager}>
          <Arrow direction="back" isEnabled={hasEarlier} onPress={() => show({ kind, step: step - 1 })} />
          <Text variant="strong" center role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <Arrow direction="forward" isEnabled={hasLater} onPress={() => show({ kind, step: step + 1 })} />
        </View>
        <BarChart periods={periods} labelOf={labelOf} />
      </Card>
      <Columns>
        <StatTile icon="document-text-outline" label="Billed" value={formatMoney(report.total.billedCents)} />
        <StatTile icon="cash-outline" label="Paid" color="green" value={formatMoney(report.total.paidCents)} />
      </Columns>
      <Columns>
        <Button kind="secondary" icon="share-outline" label="Export CSV" onPress={() => reports.share(report, 'csv')} />
        <Button kind="secondary" icon="share-outline" label="Export PDF" onPress={() => reports.share(report, 'pdf')} />
      </Columns>
      <Later>
        <TotalsTable heading={periodHeading} periods={rows} nameOf={nameOf} />
        <Text variant="small" color="secondary" center>
          {REPORT_BASIS}
        </Text>
      </Later>
    </>
  );
}

interface ArrowProps {
  direction: 'back' | 'forward';
  isEnabled: boolean;
  onPress(): void;
}

function Arrow({ direction, isEnabled, onPress }: ArrowProps): ReactElement {
  return (
    <Touchable
      aria-label={direction === 'back' ? 'Earlier' : 'Later'}
      disabled={!isEnabled}
      onPress={onPress}
      style={styles.arrow}
    >
      <Icon name={`chevron-${direction}`} size={24} color={isEnabled ? 'green' : 'border'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  title: { flex: 1 },
  arrow: { width: SIZES.target, alignItems: 'center', justifyContent: 'center' },
});
