import { joinAddresses, type ClaimMail } from '@detention/core';
import type { ReactElement } from 'react';
import { Banner, type Action } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAccount, useLocalQuery } from '@/stores/hooks';

interface Props {
  claimId: string;
  mail: ClaimMail;
  retry: Action;
}

/** Nothing needs mending here, since the earlier invoice stands, so the driver may put it away. */
export function FailedResend({ claimId, mail, retry }: Props): ReactElement | null {
  const { claims } = useAccount();
  const { data: isKnown, refetch } = useLocalQuery(['failed resend', claimId, mail.serial, mail.attempt], () =>
    claims.knowsOfFailure(claimId, mail),
  );
  if (isKnown !== false) return null;
  return (
    <>
      <Banner
        tone="red"
        title={`Not sent to ${joinAddresses(mail.to)}`}
        message={`${mail.failure}\nThe invoice that you sent before stands.`}
        action={retry}
      />
      <Button
        kind="quiet"
        label="Got it"
        onPress={() => claims.acknowledgeFailure(claimId, mail).then(() => refetch())}
      />
    </>
  );
}
