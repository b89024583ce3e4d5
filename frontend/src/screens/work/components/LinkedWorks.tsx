import type { Work } from '@meguri/domain/work';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../shared/components/MenuRow';
import { Section } from '../../../shared/components/Section';
import { WorkRow } from '../../../shared/components/WorkRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useLinkedWorks } from '../useLinkedWorks';

export function LinkedWorks({ work }: { work: Work }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { place, previous, next, related } = useLinkedWorks(work);
  return (
    <>
      {(previous ?? next) && (
        <Section isBare heading={t('work.series.heading')}>
          {previous && <WorkRow work={previous} overline={t('work.links.previous')} />}
          {next && <WorkRow work={next} overline={t('work.links.next')} />}
          {place && (
            <MenuRow
              icon={ListOrdered}
              label={t('work.series.contents')}
              detail={t('work.series.place', place)}
              onPress={() => navigation.push('Series', { seriesId: place.seriesId })}
            />
          )}
        </Section>
      )}
      {related.length > 0 && (
        <Section isBare heading={t('work.links.related')}>
          {related.map(other => (
            <WorkRow key={other.id} work={other} />
          ))}
        </Section>
      )}
    </>
  );
}
