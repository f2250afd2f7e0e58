import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function SendInvoiceScreen(): ReactElement {
  return <Screen title="Send to broker" />;
}
