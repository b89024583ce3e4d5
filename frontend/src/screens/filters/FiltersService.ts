import { DEFAULT_FILTERS, filtersSchema, type Filters } from '@meguri/domain/filters';
import { paths } from '@meguri/domain/paths';
import { doc } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { commit } from '../../shared/services/firestore';
import type { FiltersChange } from './FiltersTransform';

/** Changes what is stored, so that nothing set on another device is undone. Gives the result. */
export async function changeFilters(session: Session, change: FiltersChange): Promise<Filters> {
  const ref = doc(session.db, paths.filters(session.uid));
  let changed = DEFAULT_FILTERS;
  await commit(session, async transaction => {
    const stored = (await transaction.get(ref)).data();
    changed = change(filtersSchema.parse(stored ?? DEFAULT_FILTERS));
    transaction.set(ref, changed);
  });
  return changed;
}
