import { formatAppointment, stopState, stopTimeZone } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppNavigation } from '@/components/routes';
import { facilityName, joinWords, loadLabel, STATE_TAGS } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useAccount } from '@/stores/hooks';

/** The rest are on the Stops tab. */
const MOST_SHOWN = 5;

export function OtherStops({ sameLoadAs }: { sameLoadAs: string }): ReactElement {
  const navigation = useAppNavigation();
  const { stops, stamping } = useAccount();
  const others = useStore(
    stops.store,
    useShallow(({ activeIds, currentId, details }) =>
      activeIds.flatMap((id) => (id === currentId ? [] : (details[id] ?? []))).slice(0, MOST_SHOWN),
    ),
  );
  return (
    <Card title="Other stops">
      {others.map((detail) => {
        const { id } = detail.stop;
        return (
          <Row
            key={id}
            title={facilityName(detail)}
            subtitle={joinWords(loadLabel(detail), formatAppointment(detail.stop, stopTimeZone(detail)))}
            onPress={() => stops.choose(id)}
          >
            <Tag {...STATE_TAGS[stopState(detail.stop, detail.stamps)]} />
          </Row>
        );
      })}
      <Button
        kind="secondary"
        icon="repeat-outline"
        label="Next stop, same load"
        onPress={() => navigation.navigate('PlanStop', { sameLoadAs })}
      />
      <Button kind="secondary" icon="add" label="Plan another stop" onPress={() => navigation.navigate('PlanStop')} />
      <Button kind="secondary" icon="location-outline" label="I'm at another dock now" onPress={stamping.arriveNow} />
    </Card>
  );
}
