import type { ReactElement } from 'react';

export function RemindersOffer(): ReactElement | null {
  return null;
}
