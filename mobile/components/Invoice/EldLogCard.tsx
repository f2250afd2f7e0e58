import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';

export function EldLogCard(_props: { detail: StopDetail }): ReactElement | null {
  return null;
}
