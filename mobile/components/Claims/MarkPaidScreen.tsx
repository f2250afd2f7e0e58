import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function MarkPaidScreen(): ReactElement {
  return <Screen title="Mark paid" />;
}
