import type { Work } from '@meguri/domain/work';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useNeighbour } from '../hooks/useNeighbour';
import { space } from '../theme';
import { layout } from '../theme/layout';
import { Button } from './Button';
import { FollowButton } from './FollowButton';
import { LikeButton } from './LikeButton';
import { Section } from './Section';
import { Text } from './Text';
import { UserRow } from './UserRow';
import { WorkRow } from './WorkRow';

/** What both readers show after the last page: the next part, like and follow. */
export function ReaderEnd({ work }: { work: Work }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const next = useNeighbour(work, 'next');
  return (
    <View style={[layout.column, styles.end]}>
      <Section>
        <Text role="heading" variant="title" centered>
          {t(next ? 'work.end.continued' : 'work.end.finished')}
        </Text>
        {next && (
          <WorkRow
            work={next}
            overline={t('work.links.next')}
            onPress={() => navigation.replace('Work', { workId: next.id })}
          />
        )}
        <UserRow uid={work.creatorId}>
          <FollowButton uid={work.creatorId} />
        </UserRow>
        <View style={layout.row}>
          {work.status === 'published' && <LikeButton work={work} />}
          <Button
            variant="outlined"
            label={t('common.close')}
            onPress={navigation.goBack}
            style={layout.fill}
          />
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  end: { padding: space.lg },
});
