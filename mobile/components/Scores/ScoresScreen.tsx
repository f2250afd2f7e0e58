import { SCORE_TITLES, type Score } from '@detention/core';
import { useEffect, useState, type ReactElement } from 'react';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { joinWords } from '@/components/shared/stop-words';
import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row, Wrap } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { messageOf, NoAnswer } from '@/stores/errors';
import { useEntitlement } from '@/stores/hooks';
import { ScoreTags } from './ScoreTags';
import { useScores } from './useScores';

const TYPING_PAUSE_MS = 250;

type Scope = 'own' | 'all';

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function ScoresScreen(): ReactElement {
  const gate = usePaywall();
  const isPro = useEntitlement().can.allScores;
  const [wantedScope, setScope] = useState<Scope>('own');
  const [typed, setTyped] = useState('');
  const scope = isPro ? wantedScope : 'own';
  const q = useSettled(typed.trim());
  const { data: scores, error, refetch, fetchNextPage } = useScores({ scope, q });
  const retry = { label: 'Try again', onPress: refetch };

  function emptyState(): ReactElement {
    if (scores) return <NoScores scope={scope} isSearch={q !== ''} />;
    if (!error) return <Skeleton />;
    return error instanceof NoAnswer ? (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="Scores need a signal"
        message="Your own ratings are saved, and go out when you reconnect."
        action={retry}
      />
    ) : (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Scores did not load"
        message={messageOf(error)}
        action={retry}
      />
    );
  }

  return (
    <ListScreen
      title="Scores"
      subtitle="From drivers’ ratings and paid claims"
      back={false}
      actions={<ProfileButton />}
      items={scores ?? []}
      keyOf={({ targetType, targetId }) => targetType + targetId}
      renderItem={(score) => <ScoreCard score={score} />}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      onRefresh={refetch}
      empty={emptyState()}
    >
      <Card>
        <Chips<Scope>
          label="Whose scores"
          options={[
            { value: 'own', label: 'Mine' },
            {
              value: 'all',
              label: isPro ? 'All rated' : 'All rated (Pro)',
              icon: isPro ? undefined : 'lock-closed-outline',
            },
          ]}
          value={scope}
          onChange={(next) => (next === 'all' ? gate('allScores', () => setScope(next)) : setScope(next))}
        />
        <TextField
          label="Search scores"
          placeholder="Name, MC number or city"
          value={typed}
          onChangeText={setTyped}
          inputMode="search"
          autoCorrect={false}
          maxLength={100}
        />
      </Card>
      {scores && error && (
        <Banner
          icon="cloud-offline-outline"
          title="These may be out of date"
          message={messageOf(error)}
          action={retry}
        />
      )}
    </ListScreen>
  );
}

function ScoreCard({ score }: { score: Score }): ReactElement {
  return (
    <ListCard>
      <Row
        icon={score.targetType === 'broker' ? 'people-outline' : 'business-outline'}
        title={score.name}
        subtitle={joinWords(SCORE_TITLES[score.targetType], score.detail)}
      />
      <Wrap>
        <ScoreTags score={score} />
      </Wrap>
    </ListCard>
  );
}

function NoScores({ scope, isSearch }: { scope: Scope; isSearch: boolean }): ReactElement {
  if (isSearch) {
    const message =
      scope === 'own' ? 'Look under All rated for those you have not worked with.' : 'Nobody has rated it yet.';
    return <EmptyState icon="search-outline" title="No score matches" message={message} />;
  }
  const message = 'Finish a stop, then rate its broker and facility on Stop Summary.';
  return <EmptyState icon="star-outline" title="No scores yet" message={message} />;
}
