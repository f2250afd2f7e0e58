import { formatPlural } from '@detention/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { isMissingFile } from '@/stores/account/unsent';
import { useAccount, useUnsent } from '@/stores/hooks';

/** After a restore from an old backup there can be hundreds, too many to discard one by one. */
export function MissingFiles(): ReactElement | null {
  const { unsent } = useAccount();
  const count = useUnsent().filter(isMissingFile).length;
  if (count === 0) return null;
  const files = formatPlural(count, 'file');

  async function discard(): Promise<void> {
    const message = 'Any that another phone still has come back when the app is opened there.';
    if (await confirm({ title: `Go on without ${files}?`, message, label: 'Go on without', kind: 'danger' }))
      await unsent.discardMissingFiles();
  }

  return (
    <Card>
      <Row
        icon="images-outline"
        tone="red"
        title={`The server has lost ${files}`}
        subtitle="Add any that you still need to their stops again. Invoices for those stops wait until you go on."
      />
      <Button kind="secondary" label={`Go on without ${count === 1 ? 'it' : 'them'}`} onPress={discard} />
    </Card>
  );
}
