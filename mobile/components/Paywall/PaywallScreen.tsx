import type { BillingPlan } from '@detention/core';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/components/routes';
import { LegalLinks, LINK_STYLE } from '@/components/shared/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/stores/hooks';
import { BillingProblem } from './BillingProblem';
import { OutcomeBanner } from './OutcomeBanner';
import { pitchFor, renewalTerms } from './pitch';
import { PlanChoices } from './PlanChoices';
import { useCheckout } from './useCheckout';
import { useResumeWithPro } from './usePaywall';

const TEST_TERMS = 'Test purchase: nothing is charged, and it ends after one period. We take no share of your pay.';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { device } = useAccount();
  const { title, subtitle, button, benefits } = pitchFor(route.params);
  const { offer, outcome, isBusy, reload, purchase, restore } = useCheckout();
  const [wanted, setWanted] = useState<BillingPlan>('yearly');
  useResumeWithPro();

  const offers = offer?.kind === 'plans' ? offer.plans : [];
  const chosen = offers.find(({ plan }) => plan === wanted) ?? offers[0];

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      back={false}
      actions={<HeaderButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
    >
      <Card>
        {benefits.map((benefit) => (
          <Row key={benefit.title} icon={benefit.icon} title={benefit.title} subtitle={benefit.subtitle} />
        ))}
      </Card>
      <BillingProblem />
      {!offer && <Skeleton cards={2} />}
      {offer && offer.kind !== 'plans' && (
        <OutcomeBanner
          outcome={offer}
          action={offer.kind === 'unavailable' ? undefined : { label: 'Retry', onPress: reload }}
        />
      )}
      {chosen && <PlanChoices offers={offers} chosen={chosen.plan} onChoose={setWanted} />}
      {outcome && outcome.kind !== offer?.kind && <OutcomeBanner outcome={outcome} />}
      {chosen && (
        <>
          <Button
            label={button}
            disabled={isBusy || outcome?.kind === 'unreported'}
            onPress={() => purchase(chosen.plan)}
          />
          <Text variant="small" color="secondary" center>
            {device.billing.store === 'local' ? TEST_TERMS : renewalTerms(chosen)}
          </Text>
        </>
      )}
      <LegalLinks serverUrl={device.serverUrl}>
        <Button kind="quiet" label="Restore purchases" disabled={isBusy} onPress={restore} style={LINK_STYLE} />
      </LegalLinks>
    </Screen>
  );
}
