import { paths } from '@meguri/domain/paths';
import type { Query } from 'firebase-admin/firestore';
import type { Server } from '../server';

function unlocksOf({ db }: Server, workId: string): Query {
  return db.collection(paths.unlocks).where('workId', '==', workId);
}

export async function countBuyers(server: Server, workId: string): Promise<number> {
  return (await unlocksOf(server, workId).count().get()).data().count;
}

export async function hasBuyers(server: Server, workId: string): Promise<boolean> {
  return !(await unlocksOf(server, workId).limit(1).get()).empty;
}

export function likesAndLinksTo({ db }: Server, workId: string): Query[] {
  return [
    db.collection(paths.likes).where('workId', '==', workId),
    db.collectionGroup('links').where('toWorkId', '==', workId),
  ];
}
