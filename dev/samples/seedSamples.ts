import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

interface SeedTarget {
  db: Firestore;
  auth: Auth;
  dataDir: string;
}

export const seedSamples: (target: SeedTarget) => Promise<void> = () => Promise.resolve();

export function describeTestLogins(): string {
  return '';
}
