import { claimWeaknesses, floorTo, formatPlural, MINUTE_MS, type StopDetail } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/components/ui/useClockValue';
import { useUser } from '@/stores/hooks';

/** What a broker may hold against the claim, in one row that opens. */
export function Checklist({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [isOpen, setOpen] = useState(false);
  const minuteMs = useClockValue((nowMs) => floorTo(nowMs, MINUTE_MS));
  const weaknesses = claimWeaknesses(detail, useUser(), minuteMs);
  if (weaknesses.length === 0) {
    return (
      <Card>
        <Row icon="shield-checkmark-outline" title="No weak points" subtitle="BOL, notice and GPS stamps are all in." />
      </Card>
    );
  }
  return (
    <Card>
      <Row
        icon="alert-circle-outline"
        tone="amber"
        title={formatPlural(weaknesses.length, 'weak point')}
        subtitle={isOpen ? 'You can still send it.' : joinWords(...weaknesses.map(({ title }) => title))}
        onPress={() => setOpen(!isOpen)}
      >
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Row>
      {isOpen && <Divider />}
      {isOpen &&
        weaknesses.map(({ code, title, message }) => (
          <View key={code}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" color="secondary">
              {message}
            </Text>
          </View>
        ))}
      {isOpen && weaknesses.some(({ code }) => code === 'no_pay_address') && (
        <Button kind="secondary" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
      )}
    </Card>
  );
}
