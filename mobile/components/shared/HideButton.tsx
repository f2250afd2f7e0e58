import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';

interface Props {
  noun: 'broker' | 'facility';
  record: { name: string; hidden: boolean };
  setHidden(hidden: boolean): Promise<unknown>;
}

/** A broker or facility is hidden and not deleted, because stops and invoices name it. */
export function HideButton({ noun, record: { name, hidden }, setHidden }: Props): ReactElement {
  const navigation = useAppNavigation();

  async function hide(): Promise<void> {
    const message = 'It leaves your lists. Its stops and claims stay as they are, and you can bring it back.';
    if (!(await confirm({ title: `Hide ${name}?`, message, label: 'Hide it' }))) return;
    await setHidden(true);
    navigation.goBack();
  }

  return hidden ? (
    <Button kind="secondary" icon="eye-outline" label="Show in my lists again" onPress={() => setHidden(false)} />
  ) : (
    <Button kind="quiet" icon="eye-off-outline" label={`Hide this ${noun}`} onPress={hide} />
  );
}
