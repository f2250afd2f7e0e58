import { formatPlural } from '@detention/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/toast';
import { useSession, useUnsent } from '@/stores/hooks';

export function AccountCard(): ReactElement {
  const session = useSession();
  const unsentCount = useUnsent().length;

  async function signOut(): Promise<void> {
    const hasUnsent = unsentCount > 0;
    const isSure = await confirm({
      title: hasUnsent ? `${formatPlural(unsentCount, 'change')} not sent yet` : 'Sign out?',
      message: hasUnsent
        ? 'Unsent work stays on this phone only, and goes out when you next sign in here.'
        : 'Everything is synced. You will need signal to sign in again.',
      label: hasUnsent ? 'Sign out anyway' : 'Sign out',
      kind: hasUnsent ? 'danger' : 'primary',
    });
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
    if (!isSure) return;
    await session.deleteAccount();
    showToast({ title: 'Your account is deleted' });
  }

  return (
    <Card title="Account">
      <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Button kind="danger" icon="trash-outline" label="Delete account" onPress={deleteAccount} />
    </Card>
  );
}
