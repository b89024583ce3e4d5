import { Failure } from '../transforms/failure';

/** For an adapter that the operator may have left out: its feature is then unavailable. */
export function supplied<Port>(adapter: Port | null): Port {
  if (adapter === null) {
    throw new Failure('unavailable');
  }
  return adapter;
}
