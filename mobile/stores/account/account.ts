import { createAlerts, type Alerts } from '../alerts/alerts';
import { createBillingStore, type BillingStore } from '../billing/billing';
import { createClaims, type Claims } from '../claims/claims';
import { createReports, type Reports } from '../claims/reports';
import { createDirectory, type Directory } from '../directory/directory';
import { createScores, type Scores } from '../directory/scores';
import { createStampCorrections, type StampCorrections } from '../stamps/corrections';
import { createCrossings, type Crossings } from '../stamps/crossings';
import { createPinCheck, type PinCheck } from '../stamps/pin-check';
import { createStamping, type Stamping } from '../stamps/stamping';
import { createAttachments, type Attachments } from '../stops/attachments';
import { createPlanning, type Planning } from '../stops/planning';
import { openStops } from '../stops/stops';
import { createToInvoice } from '../stops/to-invoice';
import type { Foundation } from './foundation';
import { createLists, type Lists } from './lists';
import { openProfile } from './profile';
import { createSignIn, type SignIn } from './sign-in';
import { createUnsent, type Unsent } from './unsent';
import { openWorkspace, type WorkspaceOptions } from './workspace';

/** Every store of one signed-in account. Signing out drops them all, so nothing can reach the next account. */
export interface Account extends Foundation {
  pinCheck: PinCheck;
  stamping: Stamping;
  crossings: Crossings;
  corrections: StampCorrections;
  planning: Planning;
  attachments: Attachments;
  unsent: Unsent;
  claims: Claims;
  alerts: Alerts;
  billing: BillingStore;
  directory: Directory;
  scores: Scores;
  reports: Reports;
  lists: Lists;
  signIn: SignIn;
}

/** What screens get. Storage and the network are reached only through the stores. */
export type AccountView = Omit<Account, 'database' | 'outbox' | 'records' | 'client' | 'settings'>;

export async function openAccount(options: WorkspaceOptions): Promise<Account> {
  const workspace = await openWorkspace(options);
  const [profile, stops] = await Promise.all([openProfile(workspace), openStops(workspace)]);
  // Only now, since a write would hold up the reads that the first screen waits for.
  workspace.serverClock.save();
  const foundation: Foundation = { ...workspace, profile, stops, toInvoice: createToInvoice(workspace, stops) };
  const pinCheck = createPinCheck(foundation);
  const crossings = createCrossings(foundation);
  void workspace.sync.syncNow();
  return {
    ...foundation,
    pinCheck,
    crossings,
    stamping: createStamping(foundation, pinCheck),
    corrections: createStampCorrections(foundation, pinCheck),
    planning: createPlanning(foundation, pinCheck),
    attachments: createAttachments(foundation),
    unsent: createUnsent(foundation),
    claims: createClaims(foundation),
    alerts: createAlerts(foundation, crossings),
    billing: createBillingStore(foundation),
    directory: createDirectory(foundation),
    scores: createScores(foundation),
    reports: createReports(foundation),
    signIn: createSignIn(foundation),
    lists: createLists(workspace),
  };
}
