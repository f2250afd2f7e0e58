import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function InvoicePreviewScreen(): ReactElement {
  return <Screen title="Invoice" />;
}
