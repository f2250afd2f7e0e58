import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function AdvanceNoticeScreen(): ReactElement {
  return <Screen title="Advance notice" />;
}
