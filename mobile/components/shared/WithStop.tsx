import type { StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStopDetail } from '@/stores/hooks';

interface Props {
  stopId: string;
  /** For the header while there is no stop to show. */
  title: string;
  children(detail: StopDetail): ReactElement;
}

/** The loading and deleted states of every screen about one stop. */
export function WithStop({ stopId, title, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const detail = useStopDetail(stopId);
  if (detail) return children(detail);
  return (
    <Screen title={title}>
      {detail === undefined ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="trash-outline"
          title="This stop is gone"
          message="It was deleted, here or on another phone."
          action={{ label: 'Go to Log Stop', onPress: () => navigation.popTo('Tabs', { screen: 'LogStop' }) }}
        />
      )}
    </Screen>
  );
}
