import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { useUser } from '@/stores/hooks';

export function RecipientField({ control }: { control: Control<{ to: string }> }): ReactElement {
  const hint = `Up to three, with commas. You get a copy, and replies go to ${useUser().replyEmail}.`;
  return <FormText control={control} name="to" label="Broker email" hint={hint} {...EMAIL_INPUT} autoComplete="off" />;
}
