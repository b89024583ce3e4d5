import { isTextGenre } from '@meguri/domain/genre';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorText } from '../../../shared/components/ErrorText';
import { ScrollBody } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { TopBar } from '../../../shared/components/TopBar';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { OpenedDraft } from '../drafts/draftKeeper';
import { LatestDraft } from '../drafts/LatestDraft';
import { LinksField } from '../links/LinksField';
import { PublishProgress } from '../publishing/PublishProgress';
import { usePost } from '../usePost';
import { useScrollToProblem } from '../useScrollToProblem';
import { AboutSection } from './AboutSection';
import { ContentSection } from './ContentSection';
import { OptionsSection } from './OptionsSection';

export function PostForm({ draft }: { draft: OpenedDraft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scroll = useScrollToProblem();
  const post = usePost(draft, scroll.toFirstProblem);
  const sending = post.publishing.attempt?.draft.values;

  return (
    <FormProvider {...post.form}>
      <TopBar title={t(draft.isEdit ? 'post.editTitle' : 'post.title')} onBack={navigation.goBack}>
        {post.isSaved && (
          <Text variant="note" style={styles.saved}>
            {t('post.drafts.saved')}
          </Text>
        )}
      </TopBar>
      {sending ? (
        <PublishProgress
          publishing={post.publishing}
          pages={isTextGenre(sending.genre) ? [] : sending.pages}
          onRetry={post.submit}
        />
      ) : (
        <ScrollBody ref={scroll.ref}>
          {!draft.isEdit && !draft.isSaved && <LatestDraft openId={draft.id} />}
          <View onLayout={scroll.holds('pages', 'body')}>
            <ContentSection draft={draft} />
          </View>
          <View onLayout={scroll.holds('title', 'caption', 'tags')}>
            <AboutSection />
          </View>
          <View onLayout={scroll.holds('usageScope', 'pointPrice')}>
            <OptionsSection />
          </View>
          <Section heading={t('post.headings.links')}>
            <LinksField workId={draft.id} />
          </Section>
          <View style={layout.stack}>
            {!post.isOnline && <ErrorText>{t('post.offline')}</ErrorText>}
            {post.isSuspended && <ErrorText>{t('failures.suspended')}</ErrorText>}
            <Button
              label={t(draft.isEdit ? 'post.saveChanges' : 'post.publish')}
              onPress={post.submit}
              disabled={!post.isOnline || post.isSuspended || post.isPicking}
            />
          </View>
        </ScrollBody>
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  saved: { paddingRight: space.md },
});
