import { stampKindSchema } from '@detention/core';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/components/routes';

const flag = (value: string): boolean => value === 'true';
const PICKING = { pick: flag };

/** Everything is under /app, so that no page of the browser build shares a path with the API. */
export const LINKING: LinkingOptions<Routes> = {
  prefixes: ['detentionpay://'],
  // The usual start names no screen, and need not wait for every pattern to be compiled.
  getStateFromPath: (path, config) => (path === '/' ? undefined : getStateFromPath(path, config)),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          LogStop: 'app/log',
          Stops: 'app/stops',
          Claims: 'app/claims',
          Scores: 'app/scores',
          Reports: 'app/reports',
        },
      },
      Profile: 'app/profile',
      EditProfile: 'app/profile/edit',
      ConfirmEmail: 'app/profile/confirm',
      ChangeEmail: 'app/profile/email',
      ChangePassword: 'app/profile/password',
      Sync: 'app/sync',
      PlanStop: 'app/plan',
      Brokers: { path: 'app/brokers', parse: PICKING },
      BrokerForm: { path: 'app/broker', parse: PICKING },
      Facilities: { path: 'app/facilities', parse: { ...PICKING, lat: Number, lng: Number } },
      FacilityForm: { path: 'app/facility', parse: PICKING },
      StopSummary: 'app/stops/:stopId',
      Stamp: {
        path: 'app/stops/:stopId/stamps/:kind',
        parse: { kind: (kind) => stampKindSchema.catch('arrived').parse(kind) },
      },
      Pin: 'app/stops/:stopId/pin',
      Photo: 'app/stops/:stopId/photos/:attachmentId',
      Paperwork: 'app/stops/:stopId/paperwork',
      AdvanceNotice: 'app/stops/:stopId/notice',
      InvoicePreview: 'app/stops/:stopId/invoice',
      SendInvoice: 'app/stops/:stopId/send',
      ClaimDetail: 'app/claims/:claimId',
      MarkPaid: 'app/claims/:claimId/paid',
      ClaimDate: {
        path: 'app/claims/:claimId/dates/:field',
        parse: { field: (field) => (field === 'payBy' ? field : 'selfSentAt') },
      },
      SentInvoice: { path: 'app/claims/:claimId/invoices/:serial', parse: { serial: Number } },
      Paywall: { path: 'app/pro', parse: { amountCents: Number } },
    },
  },
};
