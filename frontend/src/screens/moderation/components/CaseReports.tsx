import type { Copy } from '@meguri/domain/report';
import { isEqual } from 'es-toolkit';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Message } from '../../../shared/components/Message';
import { PagedList } from '../../../shared/components/PagedList';
import { Text } from '../../../shared/components/Text';
import { layout } from '../../../shared/theme/layout';
import { useReports } from '../useModeration';
import { Byline } from './Byline';
import { Entry } from './Entry';

interface Props {
  caseId: string;
  shownCopy: Copy;
  /** Offered for a report of another version. */
  onShowCopy: (copy: Copy) => void;
}

export function CaseReports({ caseId, shownCopy, onShowCopy }: Props) {
  const { t } = useTranslation();
  const reports = useReports(caseId);
  return (
    <PagedList
      list={reports}
      keyExtractor={report => report.id}
      renderItem={({ item: { reason, note, copy, reporterId, createdAt } }) => (
        <Entry tabIndex={0}>
          <Text variant="strong">{t(`safety.reasons.${reason}`)}</Text>
          {note ? <Text>{note}</Text> : null}
          <Byline uid={reporterId} atMs={createdAt} />
          {!isEqual(copy, shownCopy) && (
            <Button
              variant="plain"
              label={t('moderation.otherVersion')}
              onPress={() => onShowCopy(copy)}
            />
          )}
        </Entry>
      )}
      empty={<Message icon={FileX} text={t('failures.gone')} />}
      contentContainerStyle={layout.gutter}
    />
  );
}
