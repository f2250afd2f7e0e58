import { SCORE_TITLES, type TargetType } from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { needsPro } from '@/stores/directory/scores';
import { ScoreTags } from './ScoreTags';
import { useScores } from './useScores';

/** Shows nothing while there is no answer, since planning never waits for a signal. */
export function ScoreLine({ targetType, targetId }: { targetType: TargetType; targetId: string }): ReactElement | null {
  const gate = usePaywall();
  const { data: [score] = [], error, refetch } = useScores({ targetType, targetId });
  const title = SCORE_TITLES[targetType];
  if (needsPro(error)) {
    return (
      <Button
        kind="quiet"
        icon="lock-closed-outline"
        label={`${title} with Pro`}
        onPress={() => gate('allScores', refetch)}
      />
    );
  }
  if (!score) return null;
  return (
    <View testID={title}>
      <Wrap>
        <Text variant="smallStrong" color="secondary">
          {title}
        </Text>
        <ScoreTags score={score} />
      </Wrap>
    </View>
  );
}
