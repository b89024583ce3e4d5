import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../../shared/components/ErrorText';
import { PhotoFailure } from '../../../shared/components/PhotoFailure';
import type { PageList } from './usePages';

/** Each refused file by name and cause, or why the picker did not open. */
export function PickFailures({ pages }: { pages: PageList }) {
  const { t } = useTranslation();
  return (
    <>
      {pages.refused.map(({ name, reason }, index) => (
        <ErrorText key={index}>{`${name}: ${t(`failures.${reason}`)}`}</ErrorText>
      ))}
      <PhotoFailure error={pages.picking.error} />
    </>
  );
}
