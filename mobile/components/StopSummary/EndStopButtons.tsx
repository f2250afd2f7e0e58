import { isActive, stopDeletionProblem, stopState, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { Refusal } from '@/stores/errors';
import { useAccount } from '@/stores/hooks';

export function EndStopButtons({ detail: { stop, stamps, claim } }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { planning } = useAccount();

  async function remove(): Promise<void> {
    const problem = stopDeletionProblem(claim);
    if (problem) throw new Refusal(problem);
    const message = `Its stamps and photos go for good, and its links stop working.${claim ? ' The claim stays in your reports.' : ''}`;
    if (!(await confirm({ title: 'Delete this stop?', message, label: 'Delete stop', kind: 'danger' }))) return;
    await planning.remove(stop.id);
    navigation.popToTop();
  }

  return (
    <>
      {isActive(stopState(stop, stamps)) && (
        <Button
          kind="secondary"
          icon="close-circle-outline"
          label="Cancel this stop"
          onPress={() => planning.setCancelled(stop.id, true)}
        />
      )}
      <Button kind="danger" icon="trash-outline" label="Delete this stop" onPress={remove} />
    </>
  );
}
