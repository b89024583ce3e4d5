import type { Genre } from '@meguri/domain/genre';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GenreFilter } from '../../shared/components/GenreFilter';
import { IconButton } from '../../shared/components/IconButton';
import { PagedList } from '../../shared/components/PagedList';
import { ListBody, Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { layout } from '../../shared/theme/layout';
import { JobCard } from './components/JobCard';
import { NoJobs } from './components/NoJobs';
import { useOpenJobs } from './useJobs';

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [genre, setGenre] = useState<Genre | null>(null);
  const jobs = useOpenJobs(genre);

  return (
    <Screen isTab>
      <TopBar title={t('jobs.title')}>
        <IconButton
          icon={MessagesSquare}
          label={t('jobs.mine.title')}
          onPress={() => navigation.navigate('MyJobs')}
        />
        <IconButton
          icon={Plus}
          color="accentText"
          label={t('jobs.create')}
          onPress={() => navigation.navigate('JobForm')}
        />
      </TopBar>
      <ListBody>
        <GenreFilter genre={genre} onChange={setGenre} />
        <PagedList
          list={jobs}
          topKey={genre}
          keyExtractor={job => job.id}
          renderItem={({ item }) => <JobCard job={item} />}
          empty={<NoJobs text={t(genre ? 'jobs.emptyGenre' : 'jobs.empty')} />}
          contentContainerStyle={layout.gutter}
        />
      </ListBody>
    </Screen>
  );
}
