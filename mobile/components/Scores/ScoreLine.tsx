import type { TargetType } from '@detention/core';
import type { ReactElement } from 'react';

export function ScoreLine(_props: { targetType: TargetType; targetId: string }): ReactElement | null {
  return null;
}
