import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { LegalLinks } from '@/components/shared/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Columns, Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount, useEntitlement, useHasUnsentPurchase, useUser } from '@/stores/hooks';
import { BillingProblem } from './BillingProblem';
import { OutcomeBanner } from './OutcomeBanner';
import { planStatus } from './plan-status';
import { isFromUnnamedStore, storePageOf } from './store-pages';

export function PlanCard(): ReactElement {
  const { device } = useAccount();
  const navigation = useAppNavigation();
  const user = useUser();
  const { isPro, can } = useEntitlement();
  const hasUnreported = useHasUnsentPurchase();
  const { title, detail } = planStatus(user, isPro, device.timeZone());
  const { subscription } = user;
  const page = storePageOf(subscription);

  return (
    <Card title="Plan">
      <Row
        icon={isPro ? 'ribbon' : 'ribbon-outline'}
        tone={isPro ? 'green' : 'neutral'}
        title={title}
        subtitle={detail}
      >
        {isPro && subscription?.isTest && <Tag label="Test" tone="amber" />}
      </Row>
      <BillingProblem />
      {hasUnreported && <OutcomeBanner outcome={{ kind: 'unreported' }} />}
      {!isPro && (
        <>
          <Text variant="small" color="secondary">
            {can.autoDetect
              ? 'Auto-detect and dock reminders are free until you send your first invoice.'
              : 'Auto-detect and dock reminders were free until your first invoice. They now need Pro.'}
          </Text>
          <Button label="See Pro" onPress={() => navigation.navigate('Paywall')} />
        </>
      )}
      {page && (
        <Button
          kind="secondary"
          icon="open-outline"
          label={`Manage in ${page.name}`}
          onPress={() => Linking.openURL(page.url)}
        />
      )}
      {isFromUnnamedStore(subscription) && (
        <Text variant="small" color="secondary">
          Change or cancel it on the phone where you subscribed.
        </Text>
      )}
      {isPro && subscription?.store === 'local' && <TestControls />}
      <LegalLinks serverUrl={device.serverUrl} />
    </Card>
  );
}

function TestControls(): ReactElement {
  const { playTestEvent } = useAccount().billing;
  return (
    <>
      <Divider />
      <Text variant="small" color="secondary">
        This is a test purchase, and nothing is charged. Try what a store could do to it:
      </Text>
      <Columns>
        <Button kind="secondary" label="Cancel Pro" onPress={() => playTestEvent('cancel')} />
        <Button kind="secondary" label="Fail payment" onPress={() => playTestEvent('grace')} />
      </Columns>
      <Columns>
        <Button kind="secondary" label="Expire now" onPress={() => playTestEvent('expire')} />
        <Button kind="secondary" label="Refund" onPress={() => playTestEvent('refund')} />
      </Columns>
    </>
  );
}
