import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorText, FailureText } from '../../../shared/components/ErrorText';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { ScrollBody } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useSettled } from '../../../shared/hooks/useSettled';
import { colors } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { FailureReason } from '../../../shared/transforms/failure';
import type { DraftPage } from '../drafts/draft';
import { TileGrid } from '../pages/PageTile';
import { usePageName } from '../pages/usePageName';
import { PageProgress } from './PageProgress';
import { overallFraction } from './UploadTransform';
import type { Publishing } from './usePublish';

interface Props {
  publishing: Publishing;
  pages: DraftPage[];
  onRetry: () => void;
}

const STALLED_AFTER_MS = 9_000;

export function PublishProgress({ publishing, pages, onRetry }: Props) {
  const { t } = useTranslation();
  const nameOf = usePageName();
  const { status, error, isPublic, stop } = publishing;
  const sent = pages.filter(page => status[page.id]?.fraction === 1).length;
  const isStalled = useSettled(status, STALLED_AFTER_MS) === status;
  const causes = uniq(compact(pages.map(page => status[page.id]?.failure)));
  const namesFailedBy = (cause: FailureReason) =>
    pages.flatMap((page, index) => (status[page.id]?.failure === cause ? nameOf(page, index) : []));
  const outcome = isPublic ? 'post.progress.linksFailed' : 'post.progress.failed';

  return (
    <ScrollBody>
      <Section>
        <View style={layout.row}>
          {!error && <ActivityIndicator aria-hidden color={colors.accent} />}
          <Text role="heading" variant="strong" style={layout.fill}>
            {t(error ? outcome : 'post.progress.running')}
          </Text>
          {pages.length > 0 && (
            <Text variant="note">{t('common.outOf', { value: sent, max: pages.length })}</Text>
          )}
        </View>
        {pages.length > 0 && (
          <ProgressBar label={t('post.progress.all')} fraction={overallFraction(pages, status)} />
        )}
        {isStalled && !error && <Text color="points">{t('post.progress.stalled')}</Text>}
        <FailureText error={error} />
        {error && <Button label={t('common.retry')} onPress={onRetry} />}
        <Button
          variant="outlined"
          label={t(error ? 'post.progress.backToForm' : 'common.cancel')}
          onPress={stop}
        />
      </Section>
      <TileGrid pages={pages}>
        {(page, index) => <PageProgress page={page} index={index} status={status[page.id]} />}
      </TileGrid>
      <View style={layout.stack}>
        {causes.map(cause => (
          <ErrorText
            key={cause}
          >{`${namesFailedBy(cause).join(', ')}: ${t(`failures.${cause}`)}`}</ErrorText>
        ))}
      </View>
    </ScrollBody>
  );
}
