import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { DraftPage } from '../drafts/draft';

/** `Page 3 · p3.png`. A published page has no file name. */
export function usePageName() {
  const { t } = useTranslation();
  return (page: DraftPage, index: number) =>
    compact([t('post.pages.page', { page: index + 1 }), page.picked?.name]).join(' · ');
}
