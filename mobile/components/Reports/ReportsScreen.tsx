import type { ReactElement } from 'react';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { Screen } from '@/components/ui/Screen';

export function ReportsScreen(): ReactElement {
  return <Screen title="Reports" back={false} actions={<ProfileButton />} />;
}
