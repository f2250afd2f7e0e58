import {
  failedResend,
  LAST_NOTICE,
  latestNotice,
  missedRecipients,
  noticeName,
  noticesOf,
  standingInvoice,
  WITHDRAWAL,
  type Claim,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { useOpenSend } from '@/components/Invoice/useSending';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation } from '@/components/routes';
import { useUploadNote } from '@/components/Sync/useUploadNote';
import { Banner } from '@/components/ui/Banner';
import { useAccount, useIsReachable } from '@/stores/hooks';
import { CorrectionOffer } from './CorrectionOffer';
import { FailedResend } from './FailedResend';
import { describeRefusals, UNDELIVERED } from './mail-words';
import type { ClaimStanding } from './useClaimStanding';

interface Props {
  claim: Claim;
  standing: ClaimStanding;
  detail: StopDetail | null | undefined;
}

/** Whatever stands between the claim and the broker, with the way to mend it. */
export function ClaimAlerts({ claim, standing, detail }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { refusal, isHeldUp, hold } = standing;
  if (refusal)
    return <Banner tone="red" title={refusal.wasEmail ? 'Not sent' : 'Not saved'} message={refusal.message} />;
  if (isHeldUp) {
    const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
    return <Banner tone="red" title="Held up" message="A stamp or file of this stop failed to sync." action={review} />;
  }
  return (
    <>
      {claim.status === 'open' ? (
        <MailAlerts claim={claim} standing={standing} />
      ) : (
        <ClosedAlerts claim={claim} standing={standing} />
      )}
      {detail && <CorrectionOffer claim={claim} detail={detail} hold={hold} />}
    </>
  );
}

function ClosedAlerts({ claim, standing }: Omit<Props, 'detail'>): ReactElement | null {
  const { claims } = useAccount();
  const isReachable = useIsReachable();
  const withdrawal = claim.mails.findLast(({ notice }) => notice === WITHDRAWAL);
  if (claim.status === 'withdrawn' && withdrawal?.status === 'failed') {
    const retry = { label: 'Retry', onPress: () => claims.change(claim.id, { status: 'withdrawn' }) };
    return (
      <Banner tone="red" title="The broker was not told" message={withdrawal.failure ?? undefined} action={retry} />
    );
  }
  const mayStillSend =
    standing.isUnsent && !isReachable && !claim.selfSent && claim.sentAt && claim.noticesSent < LAST_NOTICE;
  const message = 'A notice may still go out before this phone reconnects.';
  return mayStillSend ? <Banner icon="cloud-offline-outline" title="Saved on this phone" message={message} /> : null;
}

function MailAlerts({ claim, standing }: Omit<Props, 'detail'>): ReactElement {
  const { sync } = useAccount();
  const gate = usePaywall();
  const openSend = useOpenSend(claim.stopId);
  const isReachable = useIsReachable();
  const { delivery, failure } = claim;
  const send = (label: string): { label: string; onPress(): unknown } => ({
    label,
    onPress: () => openSend(claim.amountCents),
  });
  const notices = noticesOf(claim, standingInvoice(claim));
  const refused = missedRecipients(claim);
  const resend = failedResend(claim);
  const nextName = noticeName(claim.sentAt ? latestNotice(claim) : 1);
  const uploadNote = useUploadNote(claim.stopId);
  const online =
    standing.isUnsent && uploadNote ? `It waits for its files.\n${uploadNote}` : 'The broker does not have it yet.';
  const waiting = isReachable ? online : 'It goes to the broker when you have signal.';
  return (
    <>
      {delivery === 'failed' && (
        <Banner tone="red" title={`${nextName} not sent`} message={failure ?? undefined} action={send('Retry')} />
      )}
      {delivery === 'queued' && !standing.hold && (
        <Banner icon="time-outline" title={`${nextName} queued`} message={notices.at(-1)?.held ?? waiting} />
      )}
      {resend && <FailedResend claimId={claim.id} mail={resend} retry={send('Retry')} />}
      {delivery === 'sent' && !resend && !standing.hold && refused.length > 0 && (
        <Banner title="Not everyone got it" message={describeRefusals(refused)} action={send('Resend')} />
      )}
      {delivery === 'sent' && claim.undelivered && <Banner {...UNDELIVERED} action={send('Send again')} />}
      {delivery === 'sent' && claim.restored && (
        <Banner
          title="Notices have stopped"
          message="The server was restored from a backup made before this invoice. Sending it again starts them anew."
          action={send('Send again')}
        />
      )}
      {standing.isPaused && (
        <Banner
          icon="pause-circle-outline"
          title="Notices are paused"
          message="They go on when you have Pro again."
          action={{ label: 'Get Pro', onPress: () => gate('followUpNotices', () => void sync.syncNow()) }}
        />
      )}
    </>
  );
}
