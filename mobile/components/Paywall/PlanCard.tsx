import type { ReactElement } from 'react';

export function PlanCard(): ReactElement | null {
  return null;
}
