import { invoiceRecipients, type Broker, type Facility } from '../models';
import { splitAddresses } from '../text/addresses';
import { foldText, nameKey } from '../text/words';

const LEGAL_WORDS = /^the | (inc|incorporated|llc|ltd|lp|co|corp|corporation|company)\b/g;

const companyKey = (name: string): string =>
  nameKey(foldText(name.replace(/&/g, ' and ')).replace(LEGAL_WORDS, '')) || name;
const digitsOf = (text: string | null): string => (text ?? '').replace(/\D/g, '').replace(/^0+/, '');
/** "100 Example Road" and "100 example rd." give the same. */
const streetKey = (address: string): string => foldText(address).split(' ').slice(0, 2).join(' ');

export type BrokerIdentity = Pick<Broker, 'name' | 'email' | 'moreEmails' | 'mcNumber'>;

/** Two different MC numbers are two brokers, even with one name or one billing office. */
export function isSameBroker(a: BrokerIdentity, b: BrokerIdentity): boolean {
  if (digitsOf(a.mcNumber) && digitsOf(b.mcNumber)) return digitsOf(a.mcNumber) === digitsOf(b.mcNumber);
  const addressesOf = (broker: BrokerIdentity): string[] => splitAddresses(invoiceRecipients(broker).toLowerCase());
  return companyKey(a.name) === companyKey(b.name) || addressesOf(a).some((each) => addressesOf(b).includes(each));
}

export type FacilityIdentity = Pick<Facility, 'name' | 'address' | 'city' | 'state'>;

/** A company can have two docks in one town, and then their streets tell them apart. */
export function isSameFacility(a: FacilityIdentity, b: FacilityIdentity): boolean {
  if (a.state !== b.state || nameKey(a.city) !== nameKey(b.city)) return false;
  if (a.address && b.address && streetKey(a.address) !== streetKey(b.address)) return false;
  return companyKey(a.name) === companyKey(b.name) || (!!a.address && nameKey(a.address) === nameKey(b.address));
}
