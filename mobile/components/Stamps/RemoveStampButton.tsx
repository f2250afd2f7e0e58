import { canRemove, STAMP_LABELS, type Stamp, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/stores/hooks';

export function RemoveStampButton({ detail, stamp }: { detail: StopDetail; stamp: Stamp }): ReactElement {
  const navigation = useAppNavigation();
  const { corrections, stamping, stops } = useAccount();
  const { stop, stamps, claim } = detail;
  const label = `Remove ${STAMP_LABELS[stamp.kind]}`;

  async function remove(): Promise<void> {
    const message = [
      stamp.kind === 'departed' && 'The timer runs again.',
      'You can tap it again. The history keeps this one, and the invoice names it.',
      claim && 'You have already invoiced this stop, so the broker will need a corrected invoice.',
    ];
    if (!(await confirm({ title: `${label}?`, message: message.filter(Boolean).join(' '), label, kind: 'danger' })))
      return;
    stamping.keep();
    await corrections.remove(stop.id, stamp.kind);
    if (stamp.kind === 'checkin') return navigation.goBack();
    stops.choose(stop.id);
    navigation.popTo('Tabs', { screen: 'LogStop' });
  }

  return canRemove(stamp, stamps) ? (
    <Button kind="danger" icon="trash-outline" label={label} onPress={remove} />
  ) : (
    <Text variant="small" color="secondary" center>
      To remove this stamp, first remove the later ones.
    </Text>
  );
}
