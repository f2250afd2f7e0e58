import { isAdvanceNoticeAhead, isClaimAhead } from '../claims/restored';
import { RECORD_TYPES, type RecordOf, type RecordType } from '../models';
import { mergeWrite, type Versioned } from './versions';

type Comparison<Type extends RecordType> = (copy: RecordOf<Type>, stored: RecordOf<Type>) => boolean;

const never = (): boolean => false;

const byVersions =
  (type: RecordType) =>
  (copy: Versioned, stored: Versioned): boolean =>
    mergeWrite(stored, copy, RECORD_TYPES[type].editable as 'versions'[]) !== stored;

const AHEAD: { [Type in RecordType]: Comparison<Type> } = {
  facility: byVersions('facility'),
  pin: never,
  broker: byVersions('broker'),
  stop: byVersions('stop'),
  stamp: byVersions('stamp'),
  attachment: never,
  advanceNotice: isAdvanceNoticeAhead,
  claim: isClaimAhead,
  rating: byVersions('rating'),
};

/** Whether a phone's copy holds a change that the server once had and has lost. */
export function isAhead<Type extends RecordType>(type: Type, copy: RecordOf<Type>, stored: RecordOf<Type>): boolean {
  return AHEAD[type](copy, stored);
}
