import type { GatedFeature, Position, StampKind } from '@detention/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  LogStop: undefined;
  Stops: undefined;
  Claims: undefined;
  Scores: undefined;
  Reports: undefined;
};

/** Opened for Plan Stop, these screens hand their choice back to it; otherwise they only browse. */
type Picking = { pick?: boolean };

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email?: string; startFresh?: boolean } | undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Profile: undefined;
  EditProfile: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Sync: undefined;
  PlanStop: { stopId?: string; sameLoadAs?: string; facilityId?: string; brokerId?: string } | undefined;
  Brokers: Picking | undefined;
  BrokerForm: (Picking & { brokerId?: string }) | undefined;
  Facilities: (Picking & Partial<Position>) | undefined;
  FacilityForm: (Picking & { facilityId?: string; name?: string }) | undefined;
  StopSummary: { stopId: string };
  Stamp: { stopId: string; kind: StampKind };
  Pin: { stopId: string };
  Photo: { stopId: string; attachmentId: string };
  Paperwork: { stopId: string };
  AdvanceNotice: { stopId: string };
  InvoicePreview: { stopId: string };
  SendInvoice: { stopId: string };
  ClaimDetail: { claimId: string };
  MarkPaid: { claimId: string; paymentId?: string };
  ClaimDate: { claimId: string; field: 'payBy' | 'selfSentAt' };
  SentInvoice: { claimId: string; serial: number };
  Paywall: { feature?: GatedFeature; amountCents?: number } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** Hands a chosen facility or broker to the Plan Stop that is waiting underneath. */
export function returnToPlan(
  navigation: Pick<Navigation, 'popTo'>,
  choice: { facilityId: string } | { brokerId: string },
): void {
  navigation.popTo('PlanStop', choice, { merge: true });
}
