import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/stores/hooks';

export function SignInCard(): ReactElement {
  const navigation = useAppNavigation();
  const { email, pendingEmail } = useUser();
  return (
    <Card>
      <Row
        icon="mail-outline"
        title={pendingEmail ? 'Confirm new email' : 'Change email'}
        subtitle={pendingEmail ?? email}
        onPress={() => navigation.navigate(pendingEmail ? 'ConfirmEmail' : 'ChangeEmail')}
      />
      <Row icon="key-outline" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
    </Card>
  );
}
