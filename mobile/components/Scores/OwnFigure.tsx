import type { TargetType } from '@detention/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useAccount, useLocalQuery } from '@/stores/hooks';

export interface Target {
  targetType: TargetType;
  targetId: string;
}

/** From this phone's records, so it needs neither signal nor Pro. */
export function OwnFigure({ targetType, targetId }: Target): ReactElement | null {
  const { lists } = useAccount();
  const { data: figure } = useLocalQuery(['own figure', targetId], () => lists.ownFigure(targetType, targetId));
  return figure ? (
    <Text variant="smallStrong" color="green">
      {figure}
    </Text>
  ) : null;
}
