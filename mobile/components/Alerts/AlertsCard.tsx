import type { ReactElement } from 'react';

export function AlertsCard(): ReactElement | null {
  return null;
}
