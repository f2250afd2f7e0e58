import type { ReactElement } from 'react';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { Screen } from '@/components/ui/Screen';

export function ScoresScreen(): ReactElement {
  return <Screen title="Scores" back={false} actions={<ProfileButton />} />;
}
