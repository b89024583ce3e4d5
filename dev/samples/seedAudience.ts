import { paths } from '@meguri/domain/paths';
import { subMinutes } from 'date-fns';
import type { SeedTarget } from '../seeding/target';
import { createDice } from './dice';
import type { SeededAccount } from './seedAccounts';
import type { SeededWork } from './seedWorks';

const CHANCES = {
  viewer: { follow: 0.7, like: 0.14 },
  other: { follow: 0.3, like: 0.04 },
};
const WEEK_IN_MINUTES = 7 * 24 * 60;

/** Follows and likes of the past week. The server's trigger counts the likes. */
export async function seedAudience(
  { db }: SeedTarget,
  accounts: SeededAccount[],
  works: SeededWork[],
): Promise<void> {
  const dice = createDice('audience');
  const lately = () => subMinutes(Date.now(), dice.between(1, WEEK_IN_MINUTES));
  const creators = accounts.filter(account => account.works.length > 0);
  const batch = db.batch();

  for (const { uid, name } of accounts) {
    const chances = name === 'viewer' ? CHANCES.viewer : CHANCES.other;
    for (const { uid: followeeId } of creators) {
      if (followeeId !== uid && dice.chance(chances.follow)) {
        batch.create(db.doc(paths.follow(uid, followeeId)), {
          followerId: uid,
          followeeId,
          createdAt: lately(),
        });
      }
    }
    for (const { id: workId, creatorId } of works) {
      if (creatorId !== uid && dice.chance(chances.like)) {
        batch.create(db.doc(paths.like(uid, workId)), { userId: uid, workId, createdAt: lately() });
      }
    }
  }
  await batch.commit();
}
