import {
  formatDate,
  formatMinutes,
  formatMoney,
  LAST_NOTICE,
  shortfallCents,
  type Claim,
  type Moment,
} from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmEmailBanner } from '@/components/Auth/ConfirmEmailBanner';
import type { ScreenProps } from '@/components/routes';
import { NextStopOffer } from '@/components/shared/NextStopOffer';
import { joinWords } from '@/components/shared/stop-words';
import { Card, Divider } from '@/components/ui/Card';
import { Line, Wrap } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount, useStopDetail } from '@/stores/hooks';
import { ClaimActions } from './ClaimActions';
import { ClaimAlerts } from './ClaimAlerts';
import { ClaimLinks } from './ClaimLinks';
import { PaymentsCard } from './PaymentsCard';
import { SentCard } from './SentCard';
import { useClaimStanding, type ClaimStanding } from './useClaimStanding';
import { WithClaim } from './WithClaim';

const CLOSED_LABELS = { open: '', paid: 'Paid on', denied: 'Denied on', withdrawn: 'Withdrawn on' };

export function ClaimDetailScreen({ route }: ScreenProps<'ClaimDetail'>): ReactElement {
  return (
    <WithClaim claimId={route.params.claimId} title="Claim">
      {(claim) => <ClaimDetail claim={claim} />}
    </WithClaim>
  );
}

function ClaimDetail({ claim }: { claim: Claim }): ReactElement {
  const { stops, sync } = useAccount();
  const detail = useStopDetail(claim.stopId);
  const standing = useClaimStanding(claim, detail);
  const hasNextStop = useStore(stops.store, ({ activeIds }) => activeIds.length > 0);
  // The links that change a claim are at its foot, and what came of it is at the top: a new key scrolls back there.
  const outcome = [claim.status, claim.invoices.length, claim.paidCents, claim.payBy, standing.hold].join();
  return (
    <Screen
      key={outcome}
      title="Claim"
      subtitle={joinWords(claim.brokerName, `Load ${claim.loadNo}`)}
      onRefresh={sync.syncNow}
      footer={<ClaimActions claim={claim} refusal={standing.refusal} hasStop={detail !== null} />}
    >
      <Totals claim={claim} standing={standing} />
      {claim.delivery === 'queued' && <ConfirmEmailBanner />}
      <ClaimAlerts claim={claim} standing={standing} detail={detail} />
      <PaymentsCard claim={claim} />
      <SentCard claim={claim} />
      <ClaimLinks claim={claim} hasStop={detail !== null} />
      {detail && claim.status === 'open' && !hasNextStop && <NextStopOffer detail={detail} />}
    </Screen>
  );
}

function Totals({ claim, standing }: { claim: Claim; standing: ClaimStanding }): ReactElement {
  const { device } = useAccount();
  const date = (moment: Moment): string => formatDate(moment, device.timeZone());
  const { status, paidCents, closedAt, payBy, billableMin } = claim;
  const { isPaused, hold, nextNoticeMs } = standing;
  const shortfall = shortfallCents(claim);
  const noDate = claim.nextNoticeAt && hold ? 'Waiting for you' : isPaused ? 'Paused' : 'None';
  return (
    <Card style={styles.totals}>
      <View>
        <Wrap>
          <Tag {...standing.tag} />
          <Text variant="small" color="secondary">
            {billableMin > 0 && `${formatMinutes(billableMin)} billed`}
          </Text>
        </Wrap>
        <Text variant="amount" color={status === 'withdrawn' ? 'secondary' : 'green'} testID="Claim amount">
          {formatMoney(claim.amountCents)}
        </Text>
      </View>
      {claim.selfSent ? (
        <Line label="Notices" value="None: you sent it" />
      ) : (
        <>
          <Line label="Notices sent" value={`${claim.noticesSent} of ${LAST_NOTICE}`} />
          <Line label="Next notice" value={nextNoticeMs ? date(nextNoticeMs) : noDate} />
        </>
      )}
      {payBy && status === 'open' && <Line label="To be paid by" value={date(payBy)} />}
      {(closedAt || paidCents !== null) && <Divider />}
      {closedAt && <Line label={CLOSED_LABELS[status]} value={date(closedAt)} />}
      {paidCents !== null && <Line label="Received" value={formatMoney(paidCents)} />}
      {shortfall > 0 && (
        <Line label={status === 'open' ? 'Still open' : 'Short by'} value={formatMoney(shortfall)} color="amber" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ totals: { gap: 7 } });
