import { formatPayPct, formatStars, type Score } from '@detention/core';
import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/styles/theme';

const toneOf = (value: number | null, fair: number): Tone =>
  value === null ? 'neutral' : value >= fair ? 'green' : 'amber';

export function ScoreTags({ score }: { score: Score }): ReactElement {
  return (
    <>
      <Tag icon="star" label={formatStars(score)} tone={toneOf(score.avgStars, 3)} />
      <Tag icon="cash-outline" label={formatPayPct(score)} tone={toneOf(score.payPct, 0.5)} />
    </>
  );
}
