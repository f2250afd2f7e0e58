import type { ReactElement } from 'react';

export function AlertsHost(): ReactElement | null {
  return null;
}
