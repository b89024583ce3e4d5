import DataLoader from 'dataloader';
import type { Session } from '../ports/Ports';

const MAX_IN_FILTER_VALUES = 30;

/** Turns single look-ups made in the same moment into one `in` query. */
export function batched<T>(
  readMany: (session: Session, ids: string[]) => Promise<T[]>,
): (session: Session, id: string) => Promise<T> {
  const loaders = new WeakMap<Session, DataLoader<string, T>>();
  return (session, id) => {
    const loader =
      loaders.get(session) ??
      new DataLoader(ids => readMany(session, [...ids]), {
        cache: false,
        maxBatchSize: MAX_IN_FILTER_VALUES,
      });
    loaders.set(session, loader);
    return loader.load(id);
  };
}
