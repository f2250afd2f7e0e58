import { brokerWords, hasTypedWords } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { returnToPlan, type ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useAccount, useLocalQuery } from '@/stores/hooks';

const FITS_WITHOUT_SEARCH = 6;
const SHOWN_OR_HIDDEN = [
  { value: false, label: 'In use' },
  { value: true, label: 'Hidden' },
];

export function BrokersScreen({ route, navigation }: ScreenProps<'Brokers'>): ReactElement {
  const pick = route.params?.pick;
  const { lists } = useAccount();
  const { data: brokers } = useLocalQuery(['brokers'], lists.brokers);
  const [search, setSearch] = useState('');
  const [wantsHidden, setWantsHidden] = useState(false);
  const hasHidden = !pick && !!brokers?.some(({ hidden }) => hidden);
  const hasSearch = !!brokers && brokers.length > FITS_WITHOUT_SEARCH;
  const showsHidden = wantsHidden && hasHidden;
  const matches = brokers?.filter(
    (broker) => broker.hidden === showsHidden && hasTypedWords(brokerWords(broker), search),
  );
  return (
    <ListScreen
      title={pick ? 'Choose the broker' : 'Brokers'}
      items={matches ?? []}
      keyOf={({ id }) => id}
      renderItem={({ id: brokerId, name, email, mcNumber }) => (
        <ListCard
          onPress={() =>
            pick ? returnToPlan(navigation, { brokerId }) : navigation.navigate('BrokerForm', { brokerId })
          }
        >
          <Row icon="people-outline" title={name} subtitle={joinWords(email, mcNumber)} />
        </ListCard>
      )}
      footer={<Button label="Add broker" icon="add" onPress={() => navigation.navigate('BrokerForm', { pick })} />}
      empty={
        brokers ? (
          <EmptyState
            icon="people-outline"
            title={search ? 'No broker matches' : 'No brokers yet'}
            message="Add the broker from your rate confirmation."
          />
        ) : (
          <Skeleton />
        )
      }
    >
      {(hasSearch || hasHidden) && (
        <Card>
          {hasSearch && (
            <TextField
              label="Search brokers"
              placeholder="Name, email or MC number"
              value={search}
              onChangeText={setSearch}
              inputMode="search"
              autoCorrect={false}
            />
          )}
          {hasHidden && (
            <Chips label="Which brokers" options={SHOWN_OR_HIDDEN} value={showsHidden} onChange={setWantsHidden} />
          )}
        </Card>
      )}
    </ListScreen>
  );
}
