import { isTextGenre } from '@meguri/domain/genre';
import { toExcerpt } from '@meguri/domain/text/excerpt';
import { parseTypedNumber } from '@meguri/domain/text/normalize';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../shared/components/Field';
import { Prose } from '../../../shared/components/prose/Prose';
import { colors, radius, space } from '../../../shared/theme';
import type { DraftValues } from '../drafts/draft';
import { PagePicture } from '../pages/PagePicture';
import { openingOf } from '../text/BodyTransform';

/** What someone sees of a priced work before they unlock it. */
export function LockedPreview() {
  const { t } = useTranslation();
  const { control } = useFormContext<DraftValues>();
  const [genre, price, [firstPage], body] = useWatch({
    control,
    name: ['genre', 'pointPrice', 'pages', 'body'],
  });

  const preview = isTextGenre(genre)
    ? body.some(Boolean) && <Excerpt body={body} />
    : firstPage && <PagePicture page={firstPage} style={styles.picture} />;
  if (!preview || !(parseTypedNumber(price) > 0)) {
    return null;
  }
  return (
    <Field label={t('post.options.lockedPreview')}>
      <View testID="locked-preview" style={styles.frame}>
        {preview}
      </View>
    </Field>
  );
}

function Excerpt({ body }: Pick<DraftValues, 'body'>) {
  const opening = openingOf(body);
  return useMemo(() => <Prose source={toExcerpt(opening, true)} />, [opening]);
}

const styles = StyleSheet.create({
  frame: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.page },
  picture: { height: 240 },
});
