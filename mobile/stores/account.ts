import { createAlerts, type Alerts } from './alerts';
import { createAttachments, type Attachments } from './attachments';
import { createBillingStore, type BillingStore } from './billing';
import { createClaims, type Claims } from './claims';
import { createDirectory, type Directory } from './directory';
import type { Foundation } from './foundation';
import { createPinCheck, type PinCheck } from './pin-check';
import { createPlanning, type Planning } from './planning';
import { openProfile } from './profile';
import { createReports, type Reports } from './reports';
import { createScores, type Scores } from './scores';
import { createStampCorrections, type StampCorrections } from './stamp-corrections';
import { createStamping, type Stamping } from './stamping';
import { openStops } from './stops';
import { createUnsent, type Unsent } from './unsent';
import { openWorkspace, type WorkspaceOptions } from './workspace';

/** Every store of one signed-in account. Signing out drops them all, so nothing can reach the next account. */
export interface Account extends Foundation {
  pinCheck: PinCheck;
  stamping: Stamping;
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
}

export async function openAccount(options: WorkspaceOptions): Promise<Account> {
  const workspace = await openWorkspace(options);
  const foundation: Foundation = {
    ...workspace,
    profile: await openProfile(workspace),
    stops: await openStops(workspace),
  };
  const pinCheck = createPinCheck(foundation);
  void workspace.sync.syncNow();
  return {
    ...foundation,
    pinCheck,
    stamping: createStamping(foundation, pinCheck),
    corrections: createStampCorrections(foundation),
    planning: createPlanning(foundation, pinCheck),
    attachments: createAttachments(foundation),
    unsent: createUnsent(foundation),
    claims: createClaims(foundation),
    alerts: createAlerts(foundation),
    billing: createBillingStore(foundation),
    directory: createDirectory(foundation),
    scores: createScores(foundation),
    reports: createReports(foundation),
  };
}
