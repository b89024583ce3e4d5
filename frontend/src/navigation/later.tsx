import { once } from 'es-toolkit';
import { Suspense, use, type ComponentType } from 'react';
import { logFailure } from '../shared/services/notices';
import type * as LaterScreens from './laterScreens';

const PRELOAD_AFTER_MS = 1_000;

let loaded: typeof LaterScreens | undefined;
const load = once(async () => (loaded = await import('./laterScreens')));

/** Loads them once the first screen is up, so that opening one has nothing to wait for. */
export function preloadLaterScreens(): () => void {
  const timer = setTimeout(() => void load().catch(logFailure), PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

/** Unlike `lazy`, this does not suspend for code that has been loaded already. */
export function later<Props extends object>(
  pick: (screens: typeof LaterScreens) => ComponentType<Props>,
): ComponentType<Props> {
  function Loaded(props: Props) {
    const Screen = pick(loaded ?? use(load()));
    return <Screen {...props} />;
  }
  return props => (
    <Suspense>
      <Loaded {...props} />
    </Suspense>
  );
}
