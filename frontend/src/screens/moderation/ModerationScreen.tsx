import { REPORT_STATUSES, type ReportStatus } from '@meguri/domain/report';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { PillBar } from '../../shared/components/PillBar';
import { ListBody } from '../../shared/components/Screen';
import { layout } from '../../shared/theme/layout';
import { CaseRow } from './components/CaseRow';
import { ModeratorsOnly } from './components/ModeratorsOnly';
import { useCases } from './useModeration';

export function ModerationScreen() {
  const { t } = useTranslation();
  return (
    <ModeratorsOnly title={t('moderation.title')}>
      <Queue />
    </ModeratorsOnly>
  );
}

function Queue() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const cases = useCases(status);
  return (
    <ListBody>
      <PillBar
        values={REPORT_STATUSES}
        chosen={status}
        labelOf={value => t(`moderation.status.${value}`)}
        onChange={setStatus}
      />
      <PagedList
        list={cases}
        topKey={status}
        keyExtractor={reported => reported.id}
        renderItem={({ item }) => <CaseRow reported={item} />}
        empty={<Message icon={ShieldCheck} text={t(`moderation.empty.${status}`)} />}
        contentContainerStyle={layout.gutter}
      />
    </ListBody>
  );
}
