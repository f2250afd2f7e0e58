import {
  formatDate,
  formatDateTime,
  formatMinutes,
  formatMoney,
  LAST_NOTICE,
  noticeName,
  shortfallCents,
  type Claim,
  type Moment,
} from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenSend } from '@/components/Invoice/useSending';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { NextStopOffer } from '@/components/shared/NextStopOffer';
import { joinWords } from '@/components/shared/stop-words';
import { Card, Divider } from '@/components/ui/Card';
import { Line, Row, Wrap } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { ClaimActions } from './ClaimActions';
import { ClaimAlerts } from './ClaimAlerts';
import { useClaimStanding, type ClaimStanding } from './useClaimStanding';
import { WithClaim } from './WithClaim';

export function ClaimDetailScreen({ route }: ScreenProps<'ClaimDetail'>): ReactElement {
  return (
    <WithClaim claimId={route.params.claimId} title="Claim">
      {(claim) => <ClaimDetail claim={claim} />}
    </WithClaim>
  );
}

function ClaimDetail({ claim }: { claim: Claim }): ReactElement {
  const { stops, sync } = useAccount();
  const standing = useClaimStanding(claim);
  const detail = useStopDetail(claim.stopId);
  const hasNextStop = useStore(stops.store, ({ activeIds }) => activeIds.length > 0);
  return (
    <Screen
      title="Claim"
      subtitle={joinWords(claim.brokerName, `Load ${claim.loadNo}`)}
      onRefresh={sync.syncNow}
      footer={<ClaimActions claim={claim} refusal={standing.refusal} hasStop={detail !== null} />}
    >
      <Totals claim={claim} standing={standing} />
      <ClaimAlerts claim={claim} standing={standing} detail={detail} />
      <History claim={claim} />
      <Links claim={claim} hasStop={detail !== null} />
      {detail && claim.status === 'open' && !hasNextStop && <NextStopOffer detail={detail} />}
    </Screen>
  );
}

function Totals({ claim, standing }: { claim: Claim; standing: ClaimStanding }): ReactElement {
  const { device } = useAccount();
  const date = (moment: Moment): string => formatDate(moment, device.timeZone());
  const { paidCents, closedAt } = claim;
  const { isPaused, nextNoticeMs } = standing;
  const shortfall = shortfallCents(claim);
  return (
    <Card style={styles.totals}>
      <View>
        <Wrap>
          <Tag {...standing.tag} />
          <Text variant="small" color="secondary">
            {formatMinutes(claim.billableMin)} billed
          </Text>
        </Wrap>
        <Text variant="amount" color="green" testID="Claim amount">
          {formatMoney(claim.amountCents)}
        </Text>
      </View>
      {claim.selfSent ? (
        <Line label="Notices" value="None: you sent it" />
      ) : (
        <>
          <Line label="Notices sent" value={`${claim.noticesSent} of ${LAST_NOTICE}`} />
          <Line label="Next notice" value={nextNoticeMs ? date(nextNoticeMs) : isPaused ? 'Paused' : 'None'} />
        </>
      )}
      {closedAt && <Divider />}
      {closedAt && <Line label={claim.status === 'paid' ? 'Paid on' : 'Denied on'} value={date(closedAt)} />}
      {paidCents !== null && <Line label="Received" value={formatMoney(paidCents)} />}
      {shortfall > 0 && <Line label="Short by" value={formatMoney(shortfall)} color="amber" />}
    </Card>
  );
}

function History({ claim }: { claim: Claim }): ReactElement | null {
  const { device } = useAccount();
  const { history, billedAt, sentAt, selfSent } = claim;
  // Self-sent invoices are not in the history, which holds only what we mailed.
  const ownSends = [billedAt !== history[0]?.sentAt && billedAt, selfSent && sentAt !== billedAt && sentAt];
  const sends = [
    ...ownSends.flatMap((at) => (at ? [{ at, title: 'You sent the invoice', to: null }] : [])),
    ...history.map(({ notice, amountCents, sentAt: at, to }) => ({
      at,
      title: joinWords(noticeName(notice), formatMoney(amountCents)),
      to,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  if (sends.length === 0) return null;
  return (
    <Card title="What was sent">
      {sends.map(({ at, title, to }, index) => (
        <Row
          key={index}
          icon={to ? 'mail-outline' : 'person-outline'}
          title={title}
          subtitle={[formatDateTime(at, device.timeZone()), to].filter(Boolean).join('\n')}
        />
      ))}
    </Card>
  );
}

function Links({ claim, hasStop }: { claim: Claim; hasStop: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const openSend = useOpenSend(claim.stopId);
  const open = (screen: 'InvoicePreview' | 'StopSummary'): void =>
    navigation.navigate(screen, { stopId: claim.stopId }, { pop: true });
  if (!hasStop) {
    const subtitle = `The stop was deleted. Invoice ${claim.invoiceNo} still counts in Reports.`;
    return (
      <Card>
        <Row icon="trash-outline" tone="neutral" title={claim.facilityName} subtitle={subtitle} />
      </Card>
    );
  }
  return (
    <Card>
      <Row
        icon="document-text-outline"
        title="Invoice"
        subtitle={claim.invoiceNo}
        onPress={() => open('InvoicePreview')}
      />
      <Row icon="location-outline" title="Stop" subtitle={claim.facilityName} onPress={() => open('StopSummary')} />
      {claim.status === 'open' && claim.delivery === 'sent' && (
        <Row
          icon="paper-plane-outline"
          title={claim.selfSent ? 'Email it for me' : 'Send to another address'}
          subtitle={claim.selfSent ? 'With three follow-up notices' : 'The notices start again there'}
          onPress={() => openSend(claim.amountCents)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ totals: { gap: 7 } });
