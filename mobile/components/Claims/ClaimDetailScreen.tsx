import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ClaimDetailScreen(): ReactElement {
  return <Screen title="Claim" />;
}
