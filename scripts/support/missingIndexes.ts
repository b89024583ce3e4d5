import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { LOOPBACK, PROJECT_ID, type StackPorts } from '../../dev/addresses';
import declared from '../../firestore/firestore.indexes.json';

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const indexSchema = z
  .object({ name: z.string(), queryScope: z.string(), fields: z.array(fieldSchema) })
  .transform(({ name, queryScope, fields }) => ({
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(field => field.fieldPath !== '__name__'),
  }));
type Index = z.infer<typeof indexSchema>;

const usageSchema = z.object({ reports: z.array(z.object({ index: indexSchema })) });

/**
 * The emulator answers any query, so a missing index would fail only in production. But it notes
 * which index each query needed: these are the ones that `firestore/` does not declare.
 */
export async function findMissingIndexes(ports: StackPorts): Promise<Index[]> {
  const project = `projects/${PROJECT_ID}`;
  const emulator = `http://${LOOPBACK}:${ports.firestore}/emulator/v1`;
  const usage = await fetch(
    `${emulator}/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const needed = usageSchema.parse(await usage.json()).reports.map(report => report.index);
  return needed.filter(index => !declaredIndexes().some(other => isEqual(other, index)));
}

function declaredIndexes(): Index[] {
  const singleField = declared.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  );
  return [...declared.indexes, ...singleField];
}
