import type { ScreenGuard } from '../../frontend/src/shared/ports/device';

/** A browser cannot block capture. `page.css` blanks a guarded page that is hidden or printed. */
export function createScreenGuard(): ScreenGuard {
  const root = document.documentElement;
  document.addEventListener('visibilitychange', () => {
    root.toggleAttribute('data-hidden', document.visibilityState === 'hidden');
  });

  return {
    setEnabled(isEnabled) {
      root.toggleAttribute('data-guarded', isEnabled);
    },

    onScreenshot(listener) {
      const onKeyUp = (event: KeyboardEvent) => {
        if (event.key === 'PrintScreen') {
          listener();
        }
      };
      window.addEventListener('keyup', onKeyUp);
      return () => window.removeEventListener('keyup', onKeyUp);
    },
  };
}
