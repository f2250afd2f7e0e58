import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function FacilityFormScreen(): ReactElement {
  return <Screen title="Add facility" />;
}
