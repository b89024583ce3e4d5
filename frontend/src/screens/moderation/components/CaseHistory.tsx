import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { Message } from '../../../shared/components/Message';
import { PagedList } from '../../../shared/components/PagedList';
import { Text } from '../../../shared/components/Text';
import { layout } from '../../../shared/theme/layout';
import { useLog } from '../useModeration';
import { Byline } from './Byline';
import { Entry } from './Entry';

export function CaseHistory({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const log = useLog(caseId);
  return (
    <PagedList
      list={log}
      keyExtractor={entry => entry.id}
      renderItem={({ item: { action, moderatorId, createdAt } }) => (
        <Entry tabIndex={0}>
          <Text variant="strong">{t(`moderation.actions.${action}.done`)}</Text>
          <Byline uid={moderatorId} atMs={createdAt} />
        </Entry>
      )}
      empty={<Message icon={Gavel} text={t('moderation.noHistory')} />}
      contentContainerStyle={layout.gutter}
    />
  );
}
