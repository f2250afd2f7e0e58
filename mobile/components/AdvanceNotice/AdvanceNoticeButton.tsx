import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';

export function AdvanceNoticeButton(_props: { detail: StopDetail }): ReactElement | null {
  return null;
}
