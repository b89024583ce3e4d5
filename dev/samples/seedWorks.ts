import { paths } from '@meguri/domain/paths';
import { invariant } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { runChore } from '../../functions/src/chores/runChore';
import { setNextPart } from '../../functions/src/links/setNextPart';
import { announceWork } from '../../functions/src/notifications/announceWork';
import { seedWork } from '../seeding/seedWork';
import { asServer, type SeedTarget } from '../seeding/target';
import { renderPicture } from './art/picture';
import { createDice } from './dice';
import { toWorkFields, type Listing, type SampleWork } from './sampleWork';
import type { SeededAccount } from './seedAccounts';

export interface SeededWork extends Listing {
  id: string;
  creatorId: string;
}

/** Publishes all but each account's newest work, dated from `since` until now. */
export async function seedOlderWorks(target: SeedTarget, accounts: SeededAccount[], since: Date) {
  const seeded = await Promise.all(accounts.map(account => seedHistory(target, account, since)));
  await finishAnnouncements(target);
  return seeded.flat();
}

export async function seedNewestWorks(target: SeedTarget, accounts: SeededAccount[]) {
  const seeded = await Promise.all(
    accounts.flatMap(({ uid, works }) => works.slice(-1).map(work => publish(target, uid, work))),
  );
  await finishAnnouncements(target);
  return seeded;
}

export async function seedLinks(target: SeedTarget, works: SeededWork[]): Promise<void> {
  const idOf = (title: string) => {
    const work = works.find(candidate => candidate.title === title);
    invariant(work, `No sample work is titled ${title}.`);
    return work.id;
  };
  for (const { id, creatorId, follows, related = [] } of works) {
    if (follows) {
      await setNextPart(asServer(target), creatorId, { workId: idOf(follows), nextWorkId: id });
    }
    for (const toWorkId of related.map(idOf)) {
      await target.db.doc(paths.link(id, toWorkId)).create({
        fromWorkId: id,
        toWorkId,
        kind: 'related',
        createdAt: FieldValue.serverTimestamp(),
      });
    }
  }
}

// One work at a time, since a creator's publications all lock the same daily quota.
async function seedHistory(target: SeedTarget, { uid, name, works }: SeededAccount, since: Date) {
  const dice = createDice(name);
  const interval = (Date.now() - since.getTime()) / works.length;
  const seeded: SeededWork[] = [];
  for (const [index, sample] of works.slice(0, -1).entries()) {
    const work = await publish(target, uid, sample);
    const date = new Date(since.getTime() + (index + dice.between(1, 2)) * interval);
    await target.db
      .doc(paths.work(work.id))
      .update({ createdAt: date, updatedAt: date, publishedAt: date });
    seeded.push(work);
  }
  return seeded;
}

async function publish(target: SeedTarget, uid: string, work: SampleWork): Promise<SeededWork> {
  const { listing, body, pictures = [] } = work;
  const pages = await Promise.all(
    pictures.map(async picture => ({
      image: await renderPicture(picture, listing.title),
      alt: picture.alt,
    })),
  );
  const id = await seedWork(target, uid, { fields: toWorkFields(work), body, pages });
  return { ...listing, id, creatorId: uid };
}

/** Does what the triggers have not got to yet, so that who is notified does not depend on timing. */
async function finishAnnouncements(target: SeedTarget): Promise<void> {
  const waiting = await target.db
    .collection(paths.chores)
    .where('kind', '==', announceWork.kind)
    .get();
  await Promise.all(waiting.docs.map(({ ref }) => runChore(asServer(target), [announceWork], ref)));
}
