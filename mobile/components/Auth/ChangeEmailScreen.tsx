import { emailChangeSchema } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EMAIL_INPUT, FormText } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useUser } from '@/stores/hooks';
import { PasswordField } from './PasswordField';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { signIn } = useAccount();
  const { email, pendingEmail } = useUser();
  const form = useForm({
    resolver: zodResolver(emailChangeSchema),
    defaultValues: { email: pendingEmail ?? email, password: '' },
  });
  const submit = useSubmit(form, async (change) => {
    const user = await signIn.changeEmail(change);
    if (user.pendingEmail || !['confirmed', 'unasked'].includes(user.emailStatus))
      return navigation.replace('ConfirmEmail');
    showToast({ title: `You sign in with ${user.email}` });
    navigation.goBack();
  });
  return (
    <Screen title="Change email" footer={<Button label="Change email" onPress={submit} />}>
      <Card>
        <FormText
          control={form.control}
          name="email"
          label="New email"
          hint={pendingEmail ? `To keep ${email}, type that here.` : undefined}
          {...EMAIL_INPUT}
          autoComplete="email"
        />
        <PasswordField control={form.control} name="password" label="Your password" isNew={false} onSubmit={submit} />
      </Card>
    </Screen>
  );
}
