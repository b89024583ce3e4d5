import { altTextSchema } from '@meguri/domain/workContent';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Counter } from '../../../shared/components/Counter';
import { ErrorText } from '../../../shared/components/ErrorText';
import { Field } from '../../../shared/components/Field';
import { Touchable } from '../../../shared/components/Touchable';
import { useSession } from '../../../shared/hooks/useSession';
import { PageDialog } from './PageDialog';
import { PageTile, TileGrid } from './PageTile';
import { PickFailures } from './PickFailures';
import { usePageName } from './usePageName';
import type { PageList } from './usePages';

interface Props {
  pages: PageList;
  limit: number;
}

export function PagesField({ pages, limit }: Props) {
  const { t } = useTranslation();
  const { mediaStore } = useSession();
  const nameOf = usePageName();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const count = pages.list.length;

  if (!mediaStore) {
    return <ErrorText>{t('post.pages.unavailable')}</ErrorText>;
  }
  return (
    <Field
      label={t('post.pages.label')}
      aside={<Counter count={count} limit={limit} />}
      hint={t(count > 0 ? 'post.pages.tapHint' : 'post.pages.formats')}
      problem={pages.problem}
    >
      <TileGrid pages={pages.list}>
        {(page, index) => (
          <Touchable label={nameOf(page, index)} onPress={() => setOpenIndex(index)}>
            <PageTile
              page={page}
              number={index + 1}
              isMarked={!altTextSchema.safeParse(page.alt).success}
            />
          </Touchable>
        )}
      </TileGrid>
      <Button
        variant="dashed"
        icon={ImagePlus}
        label={t('post.pages.add')}
        onPress={() => pages.add(limit - count)}
        isBusy={pages.picking.isPending}
        disabled={count >= limit}
      />
      {pages.list.filter(page => page.picked).length > 1 && (
        <Button
          variant="plain"
          icon={ArrowDownAZ}
          label={t('post.pages.sort')}
          onPress={pages.sort}
          disabled={pages.picking.isPending}
        />
      )}
      {openIndex === null ? (
        <PickFailures pages={pages} />
      ) : (
        <PageDialog pages={pages} index={openIndex} onIndexChange={setOpenIndex} />
      )}
    </Field>
  );
}
