import type { OutboxEntry } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import type { Receipts } from './receipts';

const lacksPro = ({ failure }: OutboxEntry): boolean => failure?.code === 'pro_required';

/** Asks the store again whenever the server may be behind it, and resends what was refused for lack of Pro. */
export function watchForPro(foundation: Foundation, receipts: Receipts): void {
  const { device, profile, outbox, serverClock, sync, onClose } = foundation;
  const isPro = (): boolean => profile.store.getState().access.isPro;
  const resend = (): void => void outbox.setFailure(lacksPro, null).catch(device.reportError);
  // Each refusal is looked into once, so a server that goes on refusing is not asked in a loop.
  const lookedInto = new Set<number>();

  async function lookIntoRefusals(): Promise<void> {
    const refused = outbox.store.getState().entries.filter((entry) => lacksPro(entry) && !lookedInto.has(entry.seq));
    if (refused.length === 0) return;
    for (const { seq } of refused) lookedInto.add(seq);
    await receipts.recheck();
    await sync.syncNow();
    if (isPro()) resend();
  }

  onClose(outbox.store.subscribe(() => void lookIntoRefusals()));
  onClose(
    profile.store.subscribe(({ user, access }, before) => {
      if (access.isPro && (!before.access.isPro || user.proExpiresAt !== before.user.proExpiresAt)) resend();
      if (access.isPro || !before.access.isPro) return;
      serverClock.save();
      void receipts.recheck();
    }),
  );
  // A pending purchase is approved, or a card is fixed, while the driver is in another app.
  onClose(device.onForeground(() => void (isPro() || receipts.recheck())));
  void receipts.recheck();
  void lookIntoRefusals();
}
