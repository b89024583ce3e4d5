import { isTextGenre } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import BookOpen from 'lucide-react-native/icons/book-open';
import Maximize from 'lucide-react-native/icons/maximize';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { FollowButton } from '../../../shared/components/FollowButton';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { TopBar } from '../../../shared/components/TopBar';
import { UserRow } from '../../../shared/components/UserRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useRecordView } from '../../../shared/hooks/useRecentWorks';
import { useAccess } from '../../../shared/hooks/useWorkContent';
import { space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { LinkedWorks } from './LinkedWorks';
import { UnlockPanel } from './UnlockPanel';
import { WorkActions } from './WorkActions';
import { WorkContent } from './WorkContent';
import { WorkHeading } from './WorkHeading';

export function WorkDetail({ work }: { work: Work }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useAccess(work);
  const [page, setPage] = useState(0);
  // The work and its title are painted first, and what surrounds them a frame later.
  const isPainted = useDeferredValue(true, false);
  useRecordView(work.id);

  const isOpen = access === 'open';
  const isText = isTextGenre(work.genre);
  const isRead = isText || work.genre === 'manga';
  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {isPainted && (
          <WorkActions work={work} isOpen={isOpen} page={Math.min(page, work.length - 1)} />
        )}
      </TopBar>
      <ScrollView>
        <WorkContent work={work} isOpen={isOpen} onPageChange={setPage} />
        <View style={[layout.column, styles.about]}>
          {work.status !== 'published' && (
            <Text color="points">{t(`work.statusNote.${work.status}`)}</Text>
          )}
          <WorkHeading work={work} />
          {access === 'locked' ? (
            <UnlockPanel work={work} />
          ) : (
            <Button
              icon={isRead ? BookOpen : Maximize}
              label={t(isRead ? 'work.read' : 'work.view')}
              disabled={!isOpen}
              onPress={() =>
                navigation.push(isText ? 'TextReader' : 'ImageReader', { workId: work.id })
              }
            />
          )}
          {work.caption ? <Text>{work.caption}</Text> : null}
          {isPainted && (
            <>
              <UserRow uid={work.creatorId}>
                <FollowButton uid={work.creatorId} />
              </UserRow>
              <LinkedWorks work={work} />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.lg, padding: space.lg, paddingBottom: space.xl },
});
