import { nextTapKind, skippableKindSchema, STAMP_LABELS, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { ask } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';

export function ForgotButton({ detail }: { detail: StopDetail }): ReactElement | null {
  const navigation = useAppNavigation();
  const { corrections, crossings } = useAccount();
  const kind = nextTapKind(detail);
  if (!kind) return null;
  const stopId = detail.stop.id;
  const label = STAMP_LABELS[kind];
  const skippable = skippableKindSchema.safeParse(kind).data;

  const mend = async (): Promise<void> => {
    const onPay =
      detail.stop.clockEndsAt === 'completed'
        ? 'Your terms stop the clock at Completed. Without that stamp, the clock runs until Departed.'
        : 'Your pay is the same either way.';
    const answer =
      skippable &&
      (await ask({
        title: `Forgot ${label}?`,
        message: `${onPay} A skipped stamp shows as "not recorded".`,
        choices: [
          { value: 'type', label: 'Type in the time' },
          { value: 'skip', label: `Skip ${label}`, kind: 'secondary' },
          { value: 'leave', label: 'I have left: go to Departed', kind: 'secondary' },
        ],
      }));
    if (skippable && answer === 'skip') await corrections.skip(stopId, skippable);
    else if (answer === 'leave') crossings.leadToDeparted(stopId);
    else if (answer !== null) navigation.navigate('Stamp', { stopId, kind });
  };

  return (
    <Row
      icon="create-outline"
      title="Forgot to tap?"
      subtitle={`${skippable ? 'Skip or type in' : 'Type in'} ${label}`}
      onPress={mend}
    />
  );
}
