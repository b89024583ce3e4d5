import { paths } from '@meguri/domain/paths';
import { splitIntoChunks } from '@meguri/domain/text/chunks';
import { workFieldsSchema, type WorkFields } from '@meguri/domain/work';
import { FieldValue } from 'firebase-admin/firestore';
import { publishWork } from '../../functions/src/works/publishWork';
import { seedPage, seedThumbnail } from './seedImages';
import { asServer, type SeedTarget } from './target';

export interface NewWork {
  fields: WorkFields;
  body?: string;
  pages?: { image: Buffer; alt: string }[];
}

/** Publishes a work through the server's own code. Gives its id. */
export async function seedWork(target: SeedTarget, uid: string, work: NewWork): Promise<string> {
  const { db } = target;
  const { fields, body = '', pages = [] } = work;
  const ref = db.collection(paths.works).doc();
  const revision = 1;
  const chunks = splitIntoChunks(body);

  const batch = db.batch().create(ref, {
    id: ref.id,
    creatorId: uid,
    status: 'draft',
    revision: 0,
    createdAt: FieldValue.serverTimestamp(),
  });
  chunks.forEach((text, order) => {
    batch.create(db.doc(paths.chunk(ref.id, revision, order)), { revision, order, text });
  });
  for (const [order, { image, alt }] of pages.entries()) {
    const page = await seedPage(target, uid, image);
    batch.create(db.doc(paths.page(ref.id, revision, order)), { ...page, revision, order, alt });
  }
  await batch.commit();

  await publishWork(asServer(target), uid, {
    workId: ref.id,
    revision,
    fields: workFieldsSchema.parse(fields),
    partCount: chunks.length + pages.length,
    thumbnail: pages[0] ? await seedThumbnail(target, uid, pages[0].image) : null,
  });
  return ref.id;
}
