import type { Gallery } from '../../frontend/src/shared/ports/files';
import { withinDeadline } from '../../frontend/src/shared/services/connection';
import { Failure } from '../../frontend/src/shared/transforms/failure';

export const gallery: Gallery = {
  async save(url, name) {
    const response = await withinDeadline(fetch(url)).catch(() => null);
    if (!response?.ok) {
      throw new Failure(response ? 'gone' : 'unreachable');
    }
    const blob = await response.blob();
    const href = URL.createObjectURL(blob);
    const download = `${name}.${blob.type.replace('image/', '')}`;
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
  },
};
