import { finalDetention, isClaimOutdated, LAST_NOTICE, noticeName, type Claim, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useOpenSend } from '@/components/Invoice/useSending';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAccount, useIsReachable } from '@/stores/hooks';
import { UNDELIVERED } from './mail-words';
import type { ClaimStanding } from './useClaimStanding';

interface Props {
  claim: Claim;
  standing: ClaimStanding;
  detail: StopDetail | null | undefined;
}

/** Whatever stands between the claim and the broker, with the way to mend it. */
export function ClaimAlerts({ claim, standing, detail }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const { sync } = useAccount();
  const gate = usePaywall();
  const openSend = useOpenSend(claim.stopId);
  const isReachable = useIsReachable();
  const { refusal, isHeldUp, isUnsent, isPaused } = standing;
  const { stopId, status, delivery, failure, noticesSent, selfSent } = claim;

  if (refusal)
    return <Banner tone="red" title={refusal.wasEmail ? 'Not sent' : 'Not saved'} message={refusal.message} />;
  if (isHeldUp) {
    const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
    return <Banner tone="red" title="Held up" message="A stamp or file of this stop failed to sync." action={review} />;
  }
  if (status !== 'open') {
    const mayStillSend = isUnsent && !isReachable && !selfSent && noticesSent < LAST_NOTICE;
    const message = 'A notice may still go out before this phone reconnects.';
    return mayStillSend ? <Banner icon="cloud-offline-outline" title="Saved on this phone" message={message} /> : null;
  }
  const nextName = noticeName(noticesSent + 1);
  const waiting = isReachable ? 'The broker does not have it yet.' : 'It goes to the broker when you have signal.';
  return (
    <>
      {delivery === 'failed' && (
        <Banner
          tone="red"
          title={`${nextName} not sent`}
          message={failure ?? undefined}
          action={{ label: 'Retry', onPress: () => openSend(claim.amountCents) }}
        />
      )}
      {delivery === 'queued' && <Banner icon="time-outline" title={`${nextName} queued`} message={waiting} />}
      {delivery === 'sent' && claim.undelivered && <Banner {...UNDELIVERED} />}
      {isPaused && (
        <Banner
          icon="pause-circle-outline"
          title="Notices are paused"
          message="They go on when you have Pro again."
          action={{ label: 'Get Pro', onPress: () => gate('followUpNotices', () => void sync.syncNow()) }}
        />
      )}
      {detail && isClaimOutdated(detail) && (
        <>
          <Banner
            title="The stop has changed"
            message="This claim still has the invoice as it was sent."
            action={{
              label: 'Preview',
              onPress: () => navigation.navigate('InvoicePreview', { stopId }, { pop: true }),
            }}
          />
          <Button
            kind="secondary"
            label="Send corrected invoice"
            onPress={() => openSend(finalDetention(detail)?.payCents)}
          />
        </>
      )}
    </>
  );
}
