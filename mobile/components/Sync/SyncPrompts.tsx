import { formatPlural } from '@detention/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ask } from '@/components/ui/Dialog';
import { showError } from '@/components/ui/toast';
import { useAccount, useSession } from '@/stores/hooks';

/** Puts the sync's questions and news to the driver, whichever screen is open. */
export function SyncPrompts(): null {
  const session = useSession();
  const { keptStops } = useAccount();
  const keptWork = useStore(session.store, (state) => state.keptWork);

  useEffect(() => {
    if (!keptWork) return undefined;
    const asking = new AbortController();
    const question = {
      title: 'Upload your earlier work?',
      message:
        `This phone still has ${formatPlural(keptWork.stopCount, 'stop')} and the profile of an earlier account with this email. ` +
        'They can go into this account, with their photos and claims. No invoice is emailed again.',
      choices: [{ value: true, label: 'Upload it' }],
      dismiss: 'Not now',
    };
    ask(question, asking.signal)
      .then((isWanted) => (isWanted ? session.uploadKeptWork() : undefined))
      .catch(showError);
    return () => asking.abort();
  }, [keptWork, session]);

  useEffect(
    () =>
      keptStops.subscribe((kept) => {
        if (kept)
          void ask({ title: 'A stop that you deleted is back', message: kept.reason, choices: [], dismiss: 'OK' });
      }),
    [keptStops],
  );

  return null;
}
