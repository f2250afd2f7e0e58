import { emailConfirmationSchema } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormText } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useUser } from '@/stores/hooks';
import { MAILED_CODE_INPUT } from './mailed-code';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { signIn, profile } = useAccount();
  const { email, pendingEmail } = useUser();
  const form = useForm({ resolver: zodResolver(emailConfirmationSchema), defaultValues: { code: '' } });
  const submit = useSubmit(
    form,
    async (confirmation) => {
      await signIn.confirmEmail(confirmation);
      // With no change waiting, as after a server restore, any code is taken as a repeat.
      const message = `You sign in with ${profile.store.getState().user.email}`;
      showToast({ title: 'Your email is confirmed', message });
      navigation.goBack();
    },
    { guardsLeaving: false },
  );

  async function askForCode(): Promise<void> {
    await signIn.requestCode();
    showToast({ title: 'A new code is on its way' });
  }

  return (
    <Screen title="Confirm your email" footer={<Button label="Confirm" onPress={submit} />}>
      <Card>
        <Text variant="strong">{pendingEmail ?? email}</Text>
        <Text color="secondary">
          {pendingEmail
            ? `Type the code that we emailed there. Until then you sign in with ${email}.`
            : 'Type the code from our email, or ask for one. Once confirmed, this address also gets you back in if you forget your password.'}
        </Text>
        <FormText control={form.control} name="code" label="Code" {...MAILED_CODE_INPUT} onSubmitEditing={submit} />
        <Button kind="secondary" label="Email me a new code" onPress={askForCode} />
        <Button kind="quiet" label="Wrong address? Change it" onPress={() => navigation.replace('ChangeEmail')} />
      </Card>
    </Screen>
  );
}
