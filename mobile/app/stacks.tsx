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

const Stack = createNativeStackNavigator<Routes>();
const OWN_HEADERS = { headerShown: false };

/** Reached during setup as well as after it. */
const EMAIL_SCREENS = (
  <>
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
  </>
);

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="SignIn" component={CredentialsScreen} />
      <Stack.Screen name="SignUp" component={CredentialsScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SetupStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="ProfileSetup" component={ProfileFormScreen} />
      {EMAIL_SCREENS}
    </Stack.Navigator>
  );
}

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditProfile" component={ProfileFormScreen} />
      {EMAIL_SCREENS}
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="PlanStop" component={PlanStopScreen} />
      <Stack.Screen name="Brokers" component={BrokersScreen} />
      <Stack.Screen name="BrokerForm" component={BrokerFormScreen} />
      <Stack.Screen name="Facilities" component={FacilitiesScreen} />
      <Stack.Screen name="FacilityForm" component={FacilityFormScreen} />
      <Stack.Screen name="StopSummary" component={StopSummaryScreen} />
      <Stack.Screen name="Stamp" component={StampScreen} />
      <Stack.Screen name="Pin" component={PinScreen} />
      <Stack.Screen name="Photo" component={PhotoScreen} />
      <Stack.Screen name="Paperwork" component={PaperworkScreen} />
      <Stack.Screen name="AdvanceNotice" component={AdvanceNoticeScreen} />
      <Stack.Screen name="InvoicePreview" component={InvoicePreviewScreen} />
      <Stack.Screen name="SendInvoice" component={SendInvoiceScreen} />
      <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
      <Stack.Screen name="MarkPaid" component={MarkPaidScreen} />
      <Stack.Screen name="ClaimDate" component={ClaimDateScreen} />
      <Stack.Screen name="SentInvoice" component={SentInvoiceScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}
