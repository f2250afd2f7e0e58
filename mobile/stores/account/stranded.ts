import type { OutboxEntry } from '@/sync/outbox';
import { familyOf } from '@/sync/rows';
import type { Foundation } from './foundation';

const missedItsStop = ({ type, failure }: OutboxEntry): boolean =>
  (type === 'stamp' || type === 'attachment') && (failure?.code === 'deleted' || failure?.code === 'not_found');

/**
 * A restore can undo a stop's deletion, or another phone can send a lost stop again, before this phone has noticed
 * either. So evidence that was refused for want of its stop goes once more, if a whole pull shows no deletion.
 */
export function retryStrandedEvidence({ device, outbox, records, sync, onClose }: Foundation): void {
  const retried = new Set<number>();

  async function retry(): Promise<void> {
    for (const entry of outbox.store.getState().entries.filter(missedItsStop)) {
      if (retried.has(entry.seq) || (await records.isDeletedElsewhere(familyOf(entry)))) continue;
      retried.add(entry.seq);
      await outbox.setFailure(({ seq }) => seq === entry.seq, null);
    }
  }

  onClose(
    sync.store.subscribe(({ reachable, rechecking }) => {
      if (reachable && !rechecking) retry().catch(device.reportError);
    }),
  );
}
