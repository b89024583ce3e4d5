import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components/Section';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { DraftRow } from './DraftRow';
import { useDrafts } from './useDrafts';

/** Above a new form: the way back into what was being written last. */
export function LatestDraft({ openId }: { openId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const latest = useDrafts().data?.find(draft => draft.id !== openId);
  return (
    latest && (
      <Section isBare heading={t('post.drafts.latest')}>
        <DraftRow draft={latest} onOpen={() => navigation.replace('Post', { workId: latest.id })} />
      </Section>
    )
  );
}
