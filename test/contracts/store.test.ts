import { addUser } from '../support/backend';
import { billingFor, haveStore, shopServer } from '../support/points';
import { describeBilling, describeReceiptVerifier } from './storeContracts';

async function openStandInStore() {
  let choice = null;
  return {
    billing: billingFor(await addUser(), async () => choice),
    verifier: shopServer.receiptVerifier,
    answerSheet: answer => {
      choice = answer === 'cancelled' ? null : answer;
    },
    pay: purchase => haveStore('pay', purchase),
    decline: purchase => haveStore('decline', purchase),
    refund: purchase => haveStore('refund', purchase),
    silence: purchase => haveStore('silence', purchase),
    noticeOf: ({ receipt }) => ({ body: { receipt }, authorization: undefined }),
  };
}

describeBilling('the stand-in store', openStandInStore);
describeReceiptVerifier('the stand-in store', openStandInStore);
