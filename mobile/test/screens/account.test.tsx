import { aUser } from '@detention/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { ConfirmEmailScreen } from '@/components/Auth/ConfirmEmailScreen';
import { ProfileFormScreen } from '@/components/Profile/ProfileFormScreen';
import { showToast } from '@/components/ui/toast';
import { AccountContext, SessionContext } from '@/stores/hooks';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/components/ui/toast');

const Stack = createNativeStackNavigator();
const Home = () => null;

function open(name, fields = {}) {
  const account = {
    profile: { store: createStore(() => ({ user: aUser(fields) })), save: jest.fn() },
    signIn: { confirmEmail: jest.fn() },
  };
  render(
    <SessionContext value={{}}>
      <AccountContext value={account}>
        <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="EditProfile" component={ProfileFormScreen} />
            <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountContext>
    </SessionContext>,
  );
  return account;
}

const tap = async (role, name) => userEvent.press(await screen.findByRole(role, { name }, { timeout: 30_000 }));

test.each([
  ['dispatch@', {}],
  ['dispatch@carrier.example', { carrierEmail: 'dispatch@carrier.example' }],
])('the profile saves after "%s" was typed into a field that is then hidden', async (typed, kept) => {
  const { profile } = open('EditProfile');
  await tap('switch', /leased on/);
  await userEvent.paste(screen.getByLabelText("Your carrier's email (optional)"), typed);
  await tap('switch', /leased on/);
  await userEvent.paste(screen.getByLabelText('Phone'), '555 0100');
  await tap('button', 'Save profile');
  expect(profile.save).toHaveBeenCalledWith({ phone: '555 0100', ...kept });
});

test.each([
  ['went through', 'new@driver.example'],
  ['was called off on another phone, or lost in a restore', 'old@driver.example'],
])('a code names the address that signs in, when the change %s', async (_name, email) => {
  const { profile, signIn } = open('ConfirmEmail', { email: 'old@driver.example', pendingEmail: 'new@driver.example' });
  signIn.confirmEmail.mockImplementation(async () => profile.store.setState({ user: aUser({ email }) }));
  await userEvent.paste(screen.getByLabelText('Code'), '12345678');
  await tap('button', 'Confirm');
  expect(showToast).toHaveBeenLastCalledWith(expect.objectContaining({ message: `You sign in with ${email}` }));
});
