import { PLAIN_ACCOUNT } from '@meguri/domain/account';
import { planAvatar } from '@meguri/domain/imagePlan';
import { paths } from '@meguri/domain/paths';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { seedCut } from '../seeding/seedImages';
import { seedUser } from '../seeding/seedUser';
import type { SeedTarget } from '../seeding/target';
import { mediaFile } from '../server/mediaFolder';
import { ACCOUNTS, emailOf, handleOf, SAMPLE_PASSWORD, type SampleAccount } from './accounts';
import { renderPicture } from './art/picture';

export interface SeededAccount extends SampleAccount {
  uid: string;
}

const AVATAR_WIDTH_PX = 256;

/** The collections that seeding fills, and the field of each that names the owner. */
const OWNER_FIELDS = {
  [paths.works]: 'creatorId',
  [paths.likes]: 'userId',
  [paths.follows]: 'followerId',
  [paths.jobRequests]: 'ownerId',
  [paths.notifications]: 'userId',
};

export function seedAccounts(target: SeedTarget, createdAt: Date): Promise<SeededAccount[]> {
  return Promise.all(ACCOUNTS.map(account => seedAccount(target, account, createdAt)));
}

async function seedAccount(target: SeedTarget, account: SampleAccount, createdAt: Date) {
  const { name, displayName, bio, locale, avatar, role } = account;
  const login = { email: emailOf(name), password: SAMPLE_PASSWORD };
  const uid = await seedUser(target, {
    ...login,
    handle: handleOf(name),
    displayName,
    bio,
    locale,
  });

  const image = await renderPicture({ scene: avatar }, name, AVATAR_WIDTH_PX);
  const avatarUrl = await seedCut(target, uid, image, planAvatar(await sharp(image).metadata()));
  await target.db.doc(paths.user(uid)).update({ avatarUrl, createdAt });
  if (role) {
    await target.db.doc(paths.account(uid)).set({ ...PLAIN_ACCOUNT, id: randomUUID(), role });
  }
  return { ...account, uid };
}

/** Removes the sample accounts with all that was seeded for them, and nothing of anyone else. */
export async function removeAccounts({ db, auth, dataDir }: SeedTarget): Promise<void> {
  const { users } = await auth.getUsers(ACCOUNTS.map(({ name }) => ({ email: emailOf(name) })));
  await Promise.all(ACCOUNTS.map(({ name }) => db.doc(paths.handle(handleOf(name))).delete()));
  for (const { uid } of users) {
    const owned = await Promise.all(
      Object.entries(OWNER_FIELDS).map(([path, field]) =>
        db.collection(path).where(field, '==', uid).select().get(),
      ),
    );
    const refs = [
      ...owned.flatMap(({ docs }) => docs.map(({ ref }) => ref)),
      db.doc(paths.user(uid)),
      db.doc(paths.account(uid)),
    ];
    await Promise.all(refs.map(ref => db.recursiveDelete(ref)));
    await rm(mediaFile(dataDir, uid), { recursive: true, force: true });
    // The login goes last, since it is how an interrupted removal finds the rest.
    await auth.deleteUser(uid);
  }
}
