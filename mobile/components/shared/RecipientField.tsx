import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useUser } from '@/stores/hooks';
import { AddressesField } from './AddressesField';

interface Props {
  control: Control<{ to: string }>;
  label?: string;
}

export function RecipientField({ control, label = 'Broker email' }: Props): ReactElement {
  const hint = `Up to three, with commas. You get a copy, and replies go to ${useUser().replyEmail}.`;
  return <AddressesField control={control} name="to" label={label} hint={hint} />;
}
