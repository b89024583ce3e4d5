import { paths } from '@meguri/domain/paths';
import { toSearchKey } from '@meguri/domain/text/normalize';
import type { Locale, ProfileFields } from '@meguri/domain/user';
import { FieldValue } from 'firebase-admin/firestore';
import type { SeedTarget } from './target';

interface NewUser extends ProfileFields {
  email: string;
  password: string;
  locale: Locale;
}

/** An account that has been through the first run. Gives its uid. */
export async function seedUser({ db, auth }: SeedTarget, user: NewUser): Promise<string> {
  const { email, password, ...fields } = user;
  const { uid } = await auth.createUser({ email, password });
  await db
    .batch()
    .create(db.doc(paths.handle(fields.handle)), { uid })
    .create(db.doc(paths.user(uid)), {
      ...fields,
      authSubject: uid,
      avatarUrl: null,
      searchKey: toSearchKey(fields.displayName),
      createdAt: FieldValue.serverTimestamp(),
    })
    .commit();
  return uid;
}
