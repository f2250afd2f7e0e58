import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function FacilitiesScreen(): ReactElement {
  return <Screen title="Facilities" />;
}
