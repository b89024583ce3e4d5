import { z } from 'zod';

/** Why the server said no. It travels as `details.refusal` of a callable's error. */
export const refusalSchema = z.enum([
  'signedOut',
  'invalidInput',
  'notAllowed',
  'gone',
  'suspended',
  'dailyLimit',
  'workHidden',
  'incompleteWork',
  'editConflict',
  'seriesTaken',
  'seriesLoop',
  'notForSale',
  'priceChanged',
  'balanceTooLow',
  'receiptRefused',
  'storeUnreachable',
  'signInAgain',
]);
export type Refusal = z.infer<typeof refusalSchema>;
