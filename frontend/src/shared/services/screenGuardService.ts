import type { ScreenGuard } from '../ports/device';

let holders = 0;

/** Keeps the guard on until every holder has let go. Returns the way to let go. */
export function holdScreenGuard(screenGuard: ScreenGuard): () => void {
  holders += 1;
  screenGuard.setEnabled(true);
  return () => {
    holders -= 1;
    screenGuard.setEnabled(holders > 0);
  };
}
