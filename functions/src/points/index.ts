import { confirmPurchaseCall, openShopCall, unlockWorkCall } from '@meguri/domain/pointCalls';
import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { Server } from '../server';
import { serve } from '../shared/callable';
import { confirmPurchase } from './confirmPurchase';
import { openShop } from './openShop';
import { takeStoreNotice } from './takeStoreNotice';
import { unlockWork } from './unlockWork';

export function pointFunctions(server: Server) {
  return {
    openShop: serve(openShopCall, (_input, { uid }) => openShop(server, uid)),
    confirmPurchase: serve(confirmPurchaseCall, (claim, { uid }) =>
      confirmPurchase(server, uid, claim),
    ),
    unlockWork: serve(unlockWorkCall, (request, { uid }) => unlockWork(server, uid, request)),

    storeNotice: onRequest(async (request, response) => {
      try {
        const authorization = request.get('Authorization');
        await takeStoreNotice(server, { body: request.body, authorization });
        response.sendStatus(204);
      } catch (error) {
        // Stores send a notice again until it is answered with success.
        logError('A store notice could not be taken.', error);
        response.sendStatus(503);
      }
    }),
  };
}
