import { formatTime, noticeDeadlineMs, stopTimeZone, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/components/ui/useClockValue';
import { TONES } from '@/styles/theme';
import { useNoticeStatus } from './useNoticeStatus';

export function AdvanceNoticeButton({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const status = useNoticeStatus(detail);
  return (
    <>
      <Button
        kind="secondary"
        icon="mail-outline"
        label="Advance notice"
        onPress={() => navigation.navigate('AdvanceNotice', { stopId: detail.stop.id })}
      >
        {status ? <Tag label={status.label} tone={status.tone} /> : <UnsentTag detail={detail} />}
      </Button>
      {status && status.tone !== 'green' && (
        <Text variant="small" color={TONES[status.tone].ink} center>
          {status.message}
        </Text>
      )}
    </>
  );
}

function UnsentTag({ detail }: { detail: StopDetail }): ReactElement | null {
  const { toldBrokerAt, agreedCents, termsConfirmed } = detail.stop;
  const time = (moment: string | number): string => formatTime(moment, stopTimeZone(detail), { zone: false });
  const dueMs = noticeDeadlineMs(detail) ?? 0;
  const isPast = useClockValue((nowMs) => nowMs > dueMs);
  if (toldBrokerAt) return <Tag label={`Told ${time(toldBrokerAt)}`} tone="green" />;
  if (agreedCents || !termsConfirmed) return null;
  return isPast ? <Tag label="Send now" tone="amber" /> : <Tag label={`Send by ${time(dueMs)}`} tone="neutral" />;
}
