import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PaywallScreen(): ReactElement {
  return <Screen title="Pro" />;
}
