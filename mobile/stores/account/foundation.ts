import type { StopsStore } from '../stops/stops';
import type { ToInvoiceStore } from '../stops/to-invoice';
import type { ProfileStore } from './profile';
import type { Workspace } from './workspace';

/** What each feature's store is given. */
export interface Foundation extends Workspace {
  profile: ProfileStore;
  stops: StopsStore;
  toInvoice: ToInvoiceStore;
}
