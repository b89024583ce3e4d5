import { useTranslation } from 'react-i18next';

/** What a screen reader says of a page: which one it is, then the creator's description. */
export function usePageLabel(total: number) {
  const { t } = useTranslation();
  return ({ order, alt }: { order: number; alt: string }) =>
    `${t('imageReader.pageOf', { page: order + 1, total })} ${alt}`.trim();
}
