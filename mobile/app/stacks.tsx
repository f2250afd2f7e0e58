import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AdvanceNoticeScreen } from '@/components/AdvanceNotice/AdvanceNoticeScreen';
import { ChangeEmailScreen } from '@/components/Auth/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/components/Auth/ChangePasswordScreen';
import { ConfirmEmailScreen } from '@/components/Auth/ConfirmEmailScreen';
import { CredentialsScreen } from '@/components/Auth/CredentialsScreen';
import { ResetPasswordScreen } from '@/components/Auth/ResetPasswordScreen';
import { BrokerFormScreen } from '@/components/Brokers/BrokerFormScreen';
import { BrokersScreen } from '@/components/Brokers/BrokersScreen';
import { ClaimDateScreen } from '@/components/Claims/ClaimDateScreen';
import { ClaimDetailScreen } from '@/components/Claims/ClaimDetailScreen';
import { MarkPaidScreen } from '@/components/Claims/MarkPaidScreen';
import { SentInvoiceScreen } from '@/components/Claims/SentInvoiceScreen';
import { FacilitiesScreen } from '@/components/Facilities/FacilitiesScreen';
import { FacilityFormScreen } from '@/components/Facilities/FacilityFormScreen';
import { PinScreen } from '@/components/Facilities/PinScreen';
import { InvoicePreviewScreen } from '@/components/Invoice/InvoicePreviewScreen';
import { SendInvoiceScreen } from '@/components/Invoice/SendInvoiceScreen';
import { PaperworkScreen } from '@/components/Paperwork/PaperworkScreen';
import { PaywallScreen } from '@/components/Paywall/PaywallScreen';
import { PhotoScreen } from '@/components/Photos/PhotoScreen';
import { PlanStopScreen } from '@/components/PlanStop/PlanStopScreen';
import { ProfileFormScreen } from '@/components/Profile/ProfileFormScreen';
import { ProfileScreen } from '@/components/Profile/ProfileScreen';
import type { Routes } from '@/components/routes';
import { StampScreen } from '@/components/Stamps/StampScreen';
import { StopSummaryScreen } from '@/components/StopSummary/StopSummaryScreen';
import { SyncScreen } from '@/components/Sync/SyncScreen';
import { Tabs } from './Tabs';

// With `getComponent` and Metro's inline requires, a screen's code first runs when the screen is opened.
const Stack = createNativeStackNavigator<Routes>();
const OWN_HEADERS = { headerShown: false };

/** Reached during setup as well as after it. */
const EMAIL_SCREENS = (
  <>
    <Stack.Screen name="ConfirmEmail" getComponent={() => ConfirmEmailScreen} />
    <Stack.Screen name="ChangeEmail" getComponent={() => ChangeEmailScreen} />
  </>
);

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="SignIn" getComponent={() => CredentialsScreen} />
      <Stack.Screen name="SignUp" getComponent={() => CredentialsScreen} />
      <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SetupStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="ProfileSetup" getComponent={() => ProfileFormScreen} />
      {EMAIL_SCREENS}
    </Stack.Navigator>
  );
}

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="Tabs" getComponent={() => Tabs} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="EditProfile" getComponent={() => ProfileFormScreen} />
      {EMAIL_SCREENS}
      <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
      <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      <Stack.Screen name="PlanStop" getComponent={() => PlanStopScreen} />
      <Stack.Screen name="Brokers" getComponent={() => BrokersScreen} />
      <Stack.Screen name="BrokerForm" getComponent={() => BrokerFormScreen} />
      <Stack.Screen name="Facilities" getComponent={() => FacilitiesScreen} />
      <Stack.Screen name="FacilityForm" getComponent={() => FacilityFormScreen} />
      <Stack.Screen name="StopSummary" getComponent={() => StopSummaryScreen} />
      <Stack.Screen name="Stamp" getComponent={() => StampScreen} />
      <Stack.Screen name="Pin" getComponent={() => PinScreen} />
      <Stack.Screen name="Photo" getComponent={() => PhotoScreen} />
      <Stack.Screen name="Paperwork" getComponent={() => PaperworkScreen} />
      <Stack.Screen name="AdvanceNotice" getComponent={() => AdvanceNoticeScreen} />
      <Stack.Screen name="InvoicePreview" getComponent={() => InvoicePreviewScreen} />
      <Stack.Screen name="SendInvoice" getComponent={() => SendInvoiceScreen} />
      <Stack.Screen name="ClaimDetail" getComponent={() => ClaimDetailScreen} />
      <Stack.Screen name="MarkPaid" getComponent={() => MarkPaidScreen} />
      <Stack.Screen name="ClaimDate" getComponent={() => ClaimDateScreen} />
      <Stack.Screen name="SentInvoice" getComponent={() => SentInvoiceScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
    </Stack.Navigator>
  );
}
