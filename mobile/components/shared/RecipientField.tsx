import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { useUser } from '@/stores/hooks';

interface Props {
  control: Control<{ to: string }>;
  label?: string;
}

export function RecipientField({ control, label = 'Broker email' }: Props): ReactElement {
  const hint = `Up to three, with commas. You get a copy, and replies go to ${useUser().replyEmail}.`;
  return <FormText control={control} name="to" label={label} hint={hint} {...EMAIL_INPUT} autoComplete="off" />;
}
