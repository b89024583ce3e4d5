import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Server } from '../../functions/src/server';

/** A running stack that samples or test data go into. */
export interface SeedTarget {
  db: Firestore;
  auth: Auth;
  dataDir: string;
}

/** Lets seeding run the server's own code. The emulated functions do the chores that follow. */
export function asServer({ db, auth }: SeedTarget): Server {
  return { db, auth, fileRemover: null, receiptVerifier: null, pushSender: null };
}
