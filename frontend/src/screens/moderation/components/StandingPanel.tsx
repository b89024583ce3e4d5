import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/UserRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { layout } from '../../../shared/theme/layout';
import type { CaseFile } from '../ModerationService';

export function StandingPanel({ reported }: { reported: CaseFile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { target, ownerId } = reported;
  const { visibility, isSuspended } = reported.standing;

  const open = () =>
    target.kind === 'work'
      ? navigation.push('Work', { workId: target.id })
      : navigation.push('Job', { jobId: target.id });

  return (
    <Section heading={t('moderation.now')}>
      <UserRow uid={ownerId}>
        {isSuspended && <Badge color="error" label={t('moderation.suspended')} />}
      </UserRow>
      {visibility && (
        <View style={layout.row}>
          <Text color={visibility === 'public' ? 'body' : 'points'} style={layout.fill}>
            {t(`moderation.visibility.${visibility}`)}
          </Text>
          {visibility !== 'gone' && (
            <Button variant="plain" label={t('moderation.openCurrent')} onPress={open} />
          )}
        </View>
      )}
    </Section>
  );
}
