import { paths } from '@meguri/domain/paths';
import { toSearchKey } from '@meguri/domain/text/normalize';
import { profileSchema, type Locale, type Profile, type ProfileFields } from '@meguri/domain/user';
import { collection, doc, documentId, query, serverTimestamp, where } from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../ports/Ports';
import { reasonOf } from '../transforms/failure';
import { batched } from './batched';
import { commit, readAll, readDocument } from './firestore';

/** Null before the first run, and after the account is deleted. */
export const fetchProfile = batched(async ({ db }, uids) => {
  const matching = query(collection(db, paths.users), where(documentId(), 'in', uids));
  const profiles = await readAll(matching, profileSchema);
  return uids.map(uid => profiles.find(profile => profile.authSubject === uid) ?? null);
});

/** What is left out stays as it is. */
type ProfileChange = ProfileFields & Partial<Pick<Profile, 'avatarUrl' | 'locale'>>;

/** The rules let a handle be created but never overwritten, so of two people racing, one wins. */
export async function saveProfile(
  session: Session,
  change: ProfileChange,
): Promise<'saved' | 'handleTaken'> {
  try {
    await writeProfile(session, change);
    return 'saved';
  } catch (error) {
    if (reasonOf(error) === 'notAllowed' && (await isAnothersHandle(session, change.handle))) {
      return 'handleTaken';
    }
    throw error;
  }
}

function writeProfile(session: Session, change: ProfileChange): Promise<void> {
  const { db, uid } = session;
  const user = doc(db, paths.user(uid));
  return commit(session, async transaction => {
    const before = profileSchema.optional().parse((await transaction.get(user)).data());
    const firstRun = !before && { authSubject: uid, createdAt: serverTimestamp() };
    const searchKey = toSearchKey(change.displayName);
    transaction.set(user, { ...change, ...firstRun, searchKey }, { merge: true });

    if (before?.handle !== change.handle) {
      transaction.set(doc(db, paths.handle(change.handle)), { uid });
      if (before) {
        transaction.delete(doc(db, paths.handle(before.handle)));
      }
    }
  });
}

export async function isAnothersHandle(session: Session, handle: string): Promise<boolean> {
  const holder = await readDocument(session, paths.handle(handle), z.object({ uid: z.string() }));
  return holder !== null && holder.uid !== session.uid;
}

export function saveLocale(session: Session, locale: Locale): Promise<void> {
  const user = doc(session.db, paths.user(session.uid));
  return commit(session, transaction => transaction.update(user, { locale }));
}
