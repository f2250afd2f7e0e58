import { formatMinutes, formatRate } from '@detention/core';
import type { ReactElement } from 'react';
import { AlertsCard } from '@/components/Alerts/AlertsCard';
import { ConfirmEmailBanner } from '@/components/Auth/ConfirmEmailBanner';
import { SignInCard } from '@/components/Auth/SignInCard';
import { PlanCard } from '@/components/Paywall/PlanCard';
import type { ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { useSyncStatus } from '@/components/Sync/useSyncStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Line, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/hooks';
import { AccountCard } from './AccountCard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useUser();
  const sync = useSyncStatus();
  return (
    <Screen title="Profile" subtitle={user.email}>
      <ConfirmEmailBanner />
      <Card>
        <Row icon="person-outline" title={user.name} subtitle={joinWords(user.company, user.mcNumber)} />
        <Line label="Free time" value={formatMinutes(user.defaultFreeMin)} />
        <Line label="Rate" value={formatRate(user.defaultRateCents)} />
        <Line label="Replies to" value={user.replyEmail} />
        <Button
          kind="secondary"
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <PlanCard />
      <AlertsCard />
      <Card>
        <Row icon="business-outline" title="Facilities" onPress={() => navigation.navigate('Facilities')} />
        <Row icon="people-outline" title="Brokers" onPress={() => navigation.navigate('Brokers')} />
        <Row
          icon={sync.icon}
          tone={sync.tone}
          title="Sync"
          subtitle={sync.label}
          onPress={() => navigation.navigate('Sync')}
        />
      </Card>
      <SignInCard />
      <AccountCard />
    </Screen>
  );
}
