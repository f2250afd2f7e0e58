import { SCORE_TITLES } from '@detention/core';
import type { ReactElement } from 'react';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { Button } from '@/components/ui/Button';
import { needsPro } from '@/stores/directory/scores';
import { OwnFigure, type Target } from './OwnFigure';
import { ScoreTags } from './ScoreTags';
import { useScores } from './useScores';

export function ScoreLine(target: Target): ReactElement {
  return (
    <>
      <OwnFigure {...target} />
      <SharedScore {...target} />
    </>
  );
}

/** Shows nothing while there is no answer, since planning never waits for a signal. */
function SharedScore({ targetType, targetId }: Target): ReactElement | null {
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
  return score ? <ScoreTags score={score} /> : null;
}
