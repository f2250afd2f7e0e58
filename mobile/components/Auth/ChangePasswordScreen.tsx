import { passwordChangeSchema } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount } from '@/stores/hooks';
import { PasswordField } from './PasswordField';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { signIn } = useAccount();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submit = useSubmit(form, async (change) => {
    await signIn.changePassword(change);
    showToast({ title: 'Your password is changed' });
    navigation.goBack();
  });
  return (
    <Screen title="Change password" footer={<Button label="Change password" onPress={submit} />}>
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          isNew={false}
          onSubmit={() => form.setFocus('password')}
        />
        <PasswordField control={form.control} name="password" label="New password" isNew onSubmit={submit} />
        <Text variant="small" color="secondary">
          Your other phones will have to sign in again. Their unsent work is kept.
        </Text>
      </Card>
    </Screen>
  );
}
