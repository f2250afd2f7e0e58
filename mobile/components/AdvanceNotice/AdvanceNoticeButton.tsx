import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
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
        {status && <Tag label={status.label} tone={status.tone} />}
      </Button>
      {status && status.tone !== 'green' && (
        <Text variant="small" color={TONES[status.tone].ink} center>
          {status.message}
        </Text>
      )}
    </>
  );
}
