import type { ReactElement } from 'react';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { Screen } from '@/components/ui/Screen';

export function ClaimsScreen(): ReactElement {
  return <Screen title="Claims" back={false} actions={<ProfileButton />} />;
}
