import {
  FACILITY_TYPE_LABELS,
  formatDistance,
  metersBetween,
  positionOf,
  facilityPin,
  type Facility,
  type FacilityType,
  type Position,
} from '@detention/core';
import type { ReactElement } from 'react';
import { joinWords } from '@/components/shared/stop-words';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { DirectoryView } from '@/stores/directory/directory';

const ICONS: Record<FacilityType, IconName> = { dock: 'business-outline', ramp: 'train-outline', port: 'boat-outline' };

interface Props {
  facility: Facility;
  view: DirectoryView;
  here: Position | null;
  onPress(facility: Facility): Promise<void>;
}

export function FacilityCard({ facility, view, here, onPress }: Props): ReactElement {
  const { id, name, address, city, state, type, source } = facility;
  const pin = facilityPin({ facility, ownPin: view.ownPins.get(id) ?? null });
  const facts = joinWords(
    FACILITY_TYPE_LABELS[type],
    view.recentIds.includes(id) && 'Recent',
    source === 'user' && 'Yours',
    here && pin && `${formatDistance(metersBetween(here, pin))} away`,
    !pin && (positionOf(facility) ? 'Approximate pin' : 'No pin yet'),
  );
  return (
    <ListCard onPress={() => onPress(facility)}>
      <Row icon={ICONS[type]} title={name} subtitle={`${address && `${address}, `}${city}, ${state}\n${facts}`} />
    </ListCard>
  );
}
