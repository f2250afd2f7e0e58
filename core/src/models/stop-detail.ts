import type { AdvanceNotice } from './advance-notice';
import type { Attachment } from './attachment';
import type { Broker } from './broker';
import type { Claim } from './claim';
import type { Facility, Pin } from './facility';
import type { Rating } from './rating';
import type { Stamp } from './stamp';
import type { Stop } from './stop';

/** A stop with everything that belongs to it: what the rules, screens and documents work from. */
export interface StopDetail {
  stop: Stop;
  facility: Facility | null;
  /** The driver's newest own pin for the facility. */
  ownPin: Pin | null;
  broker: Broker | null;
  stamps: Stamp[];
  attachments: Attachment[];
  advanceNotices: AdvanceNotice[];
  claim: Claim | null;
  ratings: Rating[];
}
