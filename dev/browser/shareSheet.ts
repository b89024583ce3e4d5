import type { ShareSheet } from '../../frontend/src/shared/ports/device';
import { askInSheet } from './askInSheet';

export const shareSheet: ShareSheet = {
  async open(text) {
    if (await askInSheet({ title: 'Share', note: text, choices: { copy: 'Copy' } })) {
      await navigator.clipboard.writeText(text);
    }
  },
};
