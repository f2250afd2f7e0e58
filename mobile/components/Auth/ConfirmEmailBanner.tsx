import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { useUser } from '@/stores/hooks';

/** Draws nothing unless the account's mail is being held. */
export function ConfirmEmailBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { email, emailStatus, pendingEmail } = useUser();
  if (emailStatus === 'confirmed' || emailStatus === 'unasked') return null;
  if (emailStatus === 'lost' && !pendingEmail) {
    return (
      <Banner
        icon="mail-unread-outline"
        title="Change your email"
        message={`Another account has confirmed ${email}. Your records are safe, but mail to brokers waits.`}
        action={{ label: 'Change', onPress: () => navigation.navigate('ChangeEmail') }}
      />
    );
  }
  return (
    <Banner
      icon="mail-unread-outline"
      title="Confirm your email"
      message={`Mail to brokers waits until you confirm ${pendingEmail ?? email}.`}
      action={{ label: 'Enter code', onPress: () => navigation.navigate('ConfirmEmail') }}
    />
  );
}
