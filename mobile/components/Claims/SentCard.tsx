import {
  acceptedBy,
  formatDate,
  formatDateTime,
  formatMoney,
  joinAddresses,
  noticeName,
  WITHDRAWAL,
  type Claim,
  type ClaimMail,
  type SentInvoice,
} from '@detention/core';
import { Fragment, type ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount, useUser } from '@/stores/hooks';
import { ONLY_HANDED_OVER } from './mail-words';

function fateOf(mail: ClaimMail): string[] {
  const to = joinAddresses(mail.to);
  if (mail.status === 'queued') return [`Queued for ${to}`];
  if (mail.status !== 'sent') return [`Not sent to ${to}`];
  if (mail.undelivered) return [`Not delivered to ${to}`];
  return [joinAddresses(acceptedBy(mail)), ...mail.refused.map(({ address }) => `Not sent to ${address}`)];
}

function nameOf({ notice }: ClaimMail, { isRecord, replaces }: SentInvoice): string {
  if (notice !== 1) return noticeName(notice);
  if (replaces.length > 0) return isRecord ? 'Corrected record' : 'Corrected invoice';
  return isRecord ? 'Record' : 'Invoice';
}

/** Each invoice as it went, and each mail about it with its recipients and fate. */
export function SentCard({ claim }: { claim: Claim }): ReactElement | null {
  const navigation = useAppNavigation();
  const timeZone = useAccount().device.timeZone();
  const { bouncesRead } = useUser();
  const mails = claim.mails.filter(({ status }) => status !== 'cancelled');
  const invoices = claim.invoices.filter(({ selfSent, undone, serial }) =>
    selfSent ? !undone : mails.some((mail) => mail.serial === serial),
  );
  if (invoices.length === 0) return null;

  function opener({ serial, edition }: SentInvoice): (() => void) | undefined {
    const isKept = claim.invoices.some((invoice) => invoice.serial === edition && invoice.source);
    return isKept ? () => navigation.navigate('SentInvoice', { claimId: claim.id, serial }) : undefined;
  }

  return (
    <Card title="What was sent">
      {invoices.map((invoice) => (
        <Fragment key={invoice.serial}>
          {invoice.selfSent && (
            <Row
              icon="person-outline"
              title={`You sent the ${invoice.isRecord ? 'record' : 'invoice'}`}
              subtitle={joinWords(formatMoney(invoice.amountCents), formatDate(invoice.issuedAt, timeZone))}
              onPress={opener(invoice)}
            />
          )}
          {mails
            .filter(({ serial }) => serial === invoice.serial)
            .map((mail) => (
              <Row
                key={`${mail.notice}.${mail.attempt}`}
                icon={mail.notice === 1 ? 'document-text-outline' : 'mail-outline'}
                tone={mail.status === 'failed' ? 'red' : mail.status === 'queued' ? 'amber' : undefined}
                title={joinWords(
                  nameOf(mail, invoice),
                  mail.notice !== WITHDRAWAL && formatMoney(mail.notice === 1 ? invoice.amountCents : mail.amountCents),
                )}
                subtitle={[formatDateTime(mail.at, timeZone), ...fateOf(mail)].join('\n')}
                onPress={mail.notice === 1 ? opener(invoice) : undefined}
              />
            ))}
        </Fragment>
      ))}
      {!bouncesRead && mails.some(({ status, undelivered }) => status === 'sent' && !undelivered) && (
        <Text variant="small" color="secondary">
          {ONLY_HANDED_OVER}
        </Text>
      )}
    </Card>
  );
}
