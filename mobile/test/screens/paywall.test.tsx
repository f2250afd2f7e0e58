import { aUser } from '@detention/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { PaywallScreen } from '@/components/Paywall/PaywallScreen';
import { PlanCard } from '@/components/Paywall/PlanCard';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { Button } from '@/components/ui/Button';
import { AccountContext } from '@/stores/hooks';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const Stack = createNativeStackNavigator();
const ENDS_AT = '2027-02-04T13:00:00.000Z';
const PLANS = [
  { plan: 'yearly', price: '$119.88', priceCents: 11_988, trialDays: 14 },
  { plan: 'monthly', price: '$9.99', priceCents: 999, trialDays: null },
];

/** The screens as a phone with a store would have them. The browser journeys have test purchases only. */
function openApp({ isPro = false, subscription = null } = {}) {
  const send = jest.fn();
  const user = aUser({ subscription, proExpiresAt: subscription?.endsAt ?? null });
  const profile = createStore(() => ({ user, access: { isPro, can: {} } }));
  const account = {
    device: { serverUrl: 'https://pay.example', billing: { store: 'apple' }, timeZone: () => 'America/Chicago' },
    profile: { store: profile, canUse: () => profile.getState().access.isPro },
    sync: { store: createStore(() => ({ reachable: true })) },
    billing: {
      store: createStore(() => ({ unreported: [] })),
      loadOffer: async () => ({ kind: 'plans', plans: PLANS }),
      purchase: jest.fn(),
    },
  };

  function Home() {
    const gate = usePaywall();
    return (
      <>
        <Button label="Send" onPress={() => gate('sendInvoice', send, { amountCents: 22_500 })} />
        <PlanCard />
      </>
    );
  }

  render(
    <AccountContext value={account}>
      <QueryClientProvider client={new QueryClient()}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>,
  );
  const getPro = () => act(async () => profile.setState({ access: { isPro: true, can: {} } }));
  return { send, purchase: account.billing.purchase, getPro };
}

const find = (role, name) => screen.findByRole(role, { name }, { timeout: 30_000 });
const tap = async (name) => userEvent.press(await find('button', name));

describe('the Paywall', () => {
  test('gives the price, trial and renewal terms of the chosen plan, and claims no saving that is not there', async () => {
    const { purchase } = openApp();
    await tap('Send');
    const monthly = await find('radio', /Monthly/);
    expect(screen.getByText('Your $225.00 invoice is ready to go.')).toBeVisible();
    expect(screen.getByText(/^Free for 14 days, then renews at \$119.88 a year until cancelled/)).toBeVisible();
    expect(screen.queryByText(/Save/)).toBeNull();
    await userEvent.press(monthly);
    expect(screen.getByText(/^Renews at \$9.99 a month until cancelled/)).toBeVisible();
    await tap('Subscribe and send');
    expect(purchase).toHaveBeenCalledWith('monthly');
  });

  test.each([
    [{ kind: 'cancelled' }, 'You were not charged.'],
    [{ kind: 'pending' }, 'Waiting for the store'],
    [{ kind: 'failed', message: 'Card declined.' }, 'Card declined.'],
    [{ kind: 'offline' }, 'No signal'],
  ])('stays open after %o, and resumes the action once if Pro comes later', async (outcome, words) => {
    const { send, purchase, getPro } = openApp();
    purchase.mockResolvedValue(outcome);
    await tap('Send');
    await tap('Subscribe and send');
    expect(screen.getByText(words)).toBeVisible();
    expect(send).not.toHaveBeenCalled();
    await getPro();
    expect(send).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Send it with Pro')).toBeNull();
  });

  test('drops the action when it is closed', async () => {
    const { send, getPro } = openApp();
    await tap('Send');
    await tap('Close');
    await tap('See Pro');
    await find('button', 'Subscribe');
    await getPro();
    expect(send).not.toHaveBeenCalled();
  });

  test('drops the action when the session ends under it', async () => {
    const { send } = openApp();
    await tap('Send');
    await find('button', 'Subscribe and send');
    screen.unmount();
    const { getPro } = openApp();
    await tap('See Pro');
    await find('button', 'Subscribe');
    await getPro();
    expect(send).not.toHaveBeenCalled();
  });
});

describe('the plan card', () => {
  const bought = (status, store = 'apple') => ({ store, plan: 'monthly', status, isTest: false, endsAt: ENDS_AT });

  test.each([
    ['active', true, 'Renews on Feb 4, 2027'],
    ['trial', true, 'Free trial. First payment on Feb 4, 2027'],
    ['cancelled', true, 'Cancelled. Pro ends on Feb 4, 2027'],
    ['grace', true, 'Update it by Feb 4, 2027 to keep Pro.'],
    ['grace', false, 'Update it to get Pro back.'],
    ['hold', false, 'Update it to get Pro back.'],
    ['active', false, 'Pro ended on Feb 4, 2027'],
    ['paused', false, 'Pro is paused'],
    ['pending', false, 'Pro starts when your payment clears'],
  ])('words a subscription that is %s, with Pro %s', async (status, isPro, words) => {
    openApp({ isPro, subscription: bought(status) });
    await find('button', 'Manage in the App Store');
    expect(screen.getByText(words)).toBeVisible();
    expect(screen.queryByText('Refund')).toBeNull();
  });

  test('gives a subscriber the terms and the privacy policy', async () => {
    openApp({ isPro: true, subscription: bought('active') });
    await tap('Terms');
    await tap('Privacy');
    expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example/terms');
    expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example/privacy');
  });

  test('never names Google Play on an iPhone', async () => {
    openApp({ isPro: true, subscription: bought('grace', 'google') });
    await screen.findByText(/on the phone where you subscribed/);
    expect(screen.queryByText(/Google/)).toBeNull();
    expect(screen.queryByText('Update')).toBeNull();
  });

  test('leads to Google Play on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openApp({ isPro: true, subscription: bought('active', 'google') });
    await tap('Manage in Google Play');
    expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});
