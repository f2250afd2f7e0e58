import { formatPlural } from '@detention/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { useHasUnsentPurchase, useIsReachable, useSession, useSyncGap, useUnsent } from '@/stores/hooks';

export function AccountCard(): ReactElement {
  const session = useSession();
  const unsentCount = useUnsent().length;
  const hasPurchase = useHasUnsentPurchase();
  const isReachable = useIsReachable();
  const gap = useSyncGap();

  async function signOut(): Promise<void> {
    const unsent = [unsentCount > 0 && formatPlural(unsentCount, 'change'), hasPurchase && 'Pro purchase'].filter(
      Boolean,
    );
    const synced =
      isReachable && !gap
        ? 'Everything is synced.'
        : 'Your stops stay on this phone until the server is known to have them.';
    const isSure = await confirm(
      unsent.length > 0
        ? {
            title: `${unsent.join(' and ')} not sent yet`,
            message: 'Unsent work stays on this phone only, and goes out when you next sign in here.',
            label: 'Sign out anyway',
            kind: 'danger',
          }
        : { title: 'Sign out?', message: `${synced} You will need signal to sign in again.`, label: 'Sign out' },
    );
    if (isSure) await session.signOut();
  }

  async function deleteAccount(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete your account for good?',
      message:
        'Every stop, photo, claim and rating goes, from this phone and from the server, and no more notices are sent. ' +
        'A Pro subscription goes on until you cancel it in the store where you bought it.',
      label: 'Delete everything',
      kind: 'danger',
    });
    if (isSure) await session.deleteAccount();
  }

  return (
    <Card title="Account">
      <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Button kind="danger" icon="trash-outline" label="Delete account" onPress={deleteAccount} />
    </Card>
  );
}
