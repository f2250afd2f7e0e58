import {
  finalDetention,
  formatDateTime,
  formatMoney,
  hasRivalStamps,
  standingStamps,
  stopState,
  stopTimeZone,
  type Stop,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { StopClaimTag } from '@/components/Claims/StopClaimCard';
import { useAppNavigation } from '@/components/routes';
import { facilityName, joinWords, loadLabel, STATE_TAGS } from '@/components/shared/stop-words';
import { useSyncStatus } from '@/components/Sync/useSyncStatus';
import { ListCard } from '@/components/ui/Card';
import { Row, Wrap } from '@/components/ui/Row';
import { Tag, type TagProps } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

const unclaimedTag = ({ notBilling }: Stop): TagProps =>
  notBilling ? { label: 'Not billing', tone: 'neutral' } : { label: 'To invoice', tone: 'amber' };

export function StopCard({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { stop, stamps, claim, broker } = detail;
  const sync = useSyncStatus(stop.id);
  const state = stopState(stop, stamps);
  const payCents = state === 'departed' ? finalDetention(detail)?.payCents : undefined;
  const when = standingStamps(stamps).arrived?.at ?? stop.appointmentAt;
  return (
    <ListCard onPress={() => navigation.navigate('StopSummary', { stopId: stop.id })}>
      <Row title={facilityName(detail)} subtitle={when && formatDateTime(when, stopTimeZone(detail))}>
        {payCents !== undefined && (
          <Text variant="figure" color={payCents > 0 ? 'green' : 'secondary'}>
            {formatMoney(payCents)}
          </Text>
        )}
      </Row>
      <Wrap>
        {claim ? (
          <StopClaimTag claim={claim} detail={detail} />
        ) : (
          <Tag {...(payCents ? unclaimedTag(stop) : STATE_TAGS[state])} />
        )}
        {!sync.isSynced && <Tag label={sync.label} tone={sync.tone} icon={sync.icon} />}
        {hasRivalStamps(stamps) && <Tag label="Two phones" tone="amber" />}
        <Text variant="small" color="secondary" numberOfLines={1}>
          {joinWords(loadLabel(detail), broker?.name)}
        </Text>
      </Wrap>
    </ListCard>
  );
}
