import type { Target } from '@meguri/domain/report';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportForm } from '../hooks/useReportForm';
import { BlockDialog } from './BlockDialog';
import { MoreMenu } from './MoreMenu';
import { ReportDialog } from './ReportDialog';

interface Props {
  /** What Report is about. */
  target: Target;
  /** Whom Block is about. */
  ownerId: string;
}

/** The "more" button with Report and Block, for anything that is someone else's. */
export function SafetyMenu({ target, ownerId }: Props) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'report' | 'block' | null>(null);
  const close = () => setDialog(null);
  // Held here, so that a tap beside the dialog does not lose what was typed.
  const form = useReportForm(target, close);

  function openReport(): void {
    form.send.reset();
    setDialog('report');
  }

  return (
    <>
      <MoreMenu
        items={[
          { label: t(`safety.report.title.${target.kind}`), icon: Flag, onPress: openReport },
          { label: t('safety.block.menu'), icon: Ban, onPress: () => setDialog('block') },
        ]}
      />
      {dialog === 'report' && <ReportDialog kind={target.kind} form={form} onClose={close} />}
      {dialog === 'block' && <BlockDialog uid={ownerId} onClose={close} />}
    </>
  );
}
