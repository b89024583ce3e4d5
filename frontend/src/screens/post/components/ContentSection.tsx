import { directionFor, directionsOf, isTextGenre, maxPagesOf } from '@meguri/domain/genre';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../../shared/components/Choices';
import { Field } from '../../../shared/components/Field';
import { GenrePicker } from '../../../shared/components/GenrePicker';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import type { Draft, DraftValues } from '../drafts/draft';
import { PagesField } from '../pages/PagesField';
import { usePages } from '../pages/usePages';
import { BodyField } from '../text/BodyField';
import { AddingGuard } from './AddingGuard';

/** Changing the genre loses nothing: the draft keeps its pages and its text side by side. */
export function ContentSection({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { control } = useFormContext<DraftValues>();
  const { value: genre, onChange: chooseGenre } = useController({ control, name: 'genre' }).field;
  const direction = useController({ control, name: 'direction' }).field;
  // Held here, so that adding goes on through a change of genre.
  const pages = usePages(draft.id);

  return (
    <Section heading={t('post.headings.work')}>
      {draft.isEdit ? (
        <Field label={t('common.genre')} hint={t('post.genreIsFixed')}>
          <Text variant="strong">{t(`genres.${genre}`)}</Text>
        </Field>
      ) : (
        <GenrePicker genre={genre} onChange={chooseGenre} />
      )}
      {isTextGenre(genre) ? <BodyField /> : <PagesField pages={pages} limit={maxPagesOf(genre)} />}
      {directionsOf(genre).length > 1 && (
        <Choices
          label={t('post.direction')}
          values={directionsOf(genre)}
          chosen={directionFor(genre, direction.value)}
          labelOf={value => t(`directions.${value}`)}
          onChange={direction.onChange}
        />
      )}
      <AddingGuard isAdding={pages.picking.isPending} />
    </Section>
  );
}
