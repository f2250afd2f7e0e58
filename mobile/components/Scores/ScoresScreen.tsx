import { useState, type ReactElement } from 'react';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { messageOf, NoAnswer } from '@/stores/errors';
import { useEntitlement } from '@/stores/hooks';
import { OwnFigure } from './OwnFigure';
import { ScoreTags } from './ScoreTags';
import { useScoreRows, type Scope, type ScoreRow } from './useScoreRows';

export function ScoresScreen(): ReactElement {
  const gate = usePaywall();
  const isPro = useEntitlement().can.allScores;
  const [wantedScope, setScope] = useState<Scope>('own');
  const [q, setQ] = useState('');
  const scope = isPro ? wantedScope : 'own';
  const { rows, error, refetch, loadMore } = useScoreRows(scope, q);
  const retry = { label: 'Try again', onPress: refetch };

  function emptyState(): ReactElement {
    if (rows) return <NoScores scope={scope} isSearch={q !== ''} />;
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
      subtitle="From your stops and drivers’ ratings"
      back={false}
      actions={<ProfileButton />}
      items={rows ?? []}
      keyOf={({ targetType, targetId }) => targetType + targetId}
      renderItem={(row) => <ScoreCard row={row} />}
      onEndReached={loadMore}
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
        <SearchField label="Search scores" placeholder="Name, MC number or city" onSearch={setQ} />
      </Card>
      {rows && error && (
        <Banner
          icon="cloud-offline-outline"
          title={error instanceof NoAnswer ? 'Scores need a signal' : 'Scores did not load'}
          message={scope === 'own' ? 'Your own figures are up to date.' : 'These may be out of date.'}
          action={retry}
        />
      )}
    </ListScreen>
  );
}

function ScoreCard({ row: { targetType, targetId, name, detail, score } }: { row: ScoreRow }): ReactElement {
  return (
    <ListCard>
      <Row icon={targetType === 'broker' ? 'people-outline' : 'business-outline'} title={name} subtitle={detail} />
      <OwnFigure targetType={targetType} targetId={targetId} />
      {score && <ScoreTags score={score} />}
    </ListCard>
  );
}

function NoScores({ scope, isSearch }: { scope: Scope; isSearch: boolean }): ReactElement {
  if (isSearch) {
    const message =
      scope === 'own' ? 'Look under All rated for those you have not worked with.' : 'Nobody has rated it yet.';
    return <EmptyState icon="search-outline" title="No score matches" message={message} />;
  }
  const message = 'Finish a stop, and your wait at its dock shows here. Rate both on Stop Summary.';
  return <EmptyState icon="star-outline" title="No scores yet" message={message} />;
}
