import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Guarded } from '../../shared/components/Guarded';
import { Message } from '../../shared/components/Message';
import { Pending } from '../../shared/components/Pending';
import { PillBar } from '../../shared/components/PillBar';
import { ListBody } from '../../shared/components/Screen';
import { CaseActions } from './components/CaseActions';
import { CaseHistory } from './components/CaseHistory';
import { CaseReports } from './components/CaseReports';
import { ModeratorsOnly } from './components/ModeratorsOnly';
import { ReportedContent } from './components/ReportedContent';
import type { CaseFile } from './ModerationService';
import { useCase } from './useModeration';

const PANES = ['content', 'reports', 'history'] as const;

export function CaseScreen({ route }: ScreenProps<'ModerationCase'>) {
  const { t } = useTranslation();
  return (
    <Guarded>
      <ModeratorsOnly title={t('moderation.case')}>
        <CaseLoader caseId={route.params.caseId} />
      </ModeratorsOnly>
    </Guarded>
  );
}

function CaseLoader({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const query = useCase(caseId);
  if (query.data === null) {
    return <Message icon={FileX} text={t('failures.gone')} />;
  }
  return query.data ? <CasePanes key={caseId} reported={query.data} /> : <Pending query={query} />;
}

function CasePanes({ reported }: { reported: CaseFile }) {
  const { t } = useTranslation();
  const [pane, setPane] = useState<(typeof PANES)[number]>('content');
  const [copy, setCopy] = useState(reported.copy);
  return (
    <>
      <ListBody>
        <PillBar
          values={PANES}
          chosen={pane}
          labelOf={value => t(`moderation.panes.${value}`, { total: reported.reportCount })}
          onChange={setPane}
        />
        {pane === 'content' && <ReportedContent reported={reported} copy={copy} />}
        {pane === 'reports' && (
          <CaseReports
            caseId={reported.id}
            shownCopy={copy}
            onShowCopy={other => {
              setCopy(other);
              setPane('content');
            }}
          />
        )}
        {pane === 'history' && <CaseHistory caseId={reported.id} />}
      </ListBody>
      <CaseActions reported={reported} />
    </>
  );
}
