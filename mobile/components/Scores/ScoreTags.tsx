import { formatPayPct, formatStars, SCORE_TITLES, type Score } from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Wrap } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/styles/theme';

const toneOf = (value: number | null, fair: number): Tone =>
  value === null ? 'neutral' : value >= fair ? 'green' : 'amber';

/** What all drivers say. With nothing to tell, it is one quiet line. */
export function ScoreTags({ score }: { score: Score }): ReactElement {
  const title = SCORE_TITLES[score.targetType];
  const hasNews = score.avgStars !== null || score.payPct !== null;
  return (
    <View testID={title}>
      <Wrap>
        <Text variant="small" color="secondary">
          {hasNews ? title : `${title}: ${formatPayPct(score)}`}
        </Text>
        {score.avgStars !== null && <Tag icon="star" label={formatStars(score)} tone={toneOf(score.avgStars, 3)} />}
        {hasNews && <Tag icon="cash-outline" label={formatPayPct(score)} tone={toneOf(score.payPct, 0.5)} />}
      </Wrap>
    </View>
  );
}
