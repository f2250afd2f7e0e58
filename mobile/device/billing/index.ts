import { randomUUID } from 'expo-crypto';
import { createLocalBilling } from './local';
import type { Billing } from './port';

export const billing: Billing = createLocalBilling(randomUUID);
