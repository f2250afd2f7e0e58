import type { Clock } from '@detention/core';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import type { GoogleConfig } from '../../settings/billing';

/** Whether an Authorization header is Pub/Sub's, for our subscription. Pub/Sub retries whatever is refused. */
export type PushCheck = (authorization: string | undefined) => Promise<boolean>;

export function createPushCheck({ certsUrl, pushAudience, pushEmail }: GoogleConfig, clock: Clock): PushCheck {
  const keys = createRemoteJWKSet(new URL(certsUrl));
  return (authorization) =>
    jwtVerify(authorization?.replace(/^Bearer /i, '') ?? '', keys, {
      algorithms: ['RS256'],
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: pushAudience,
      requiredClaims: ['exp'],
      currentDate: new Date(clock()),
    }).then(
      ({ payload }) => payload.email === pushEmail && payload.email_verified === true,
      () => false,
    );
}
