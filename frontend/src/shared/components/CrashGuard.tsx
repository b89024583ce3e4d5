import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Message } from './Message';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a crash inside one screen, and offers a way on. */
export function CrashGuard({ onBack, children }: Props) {
  return <ErrorBoundary fallback={<Crashed onBack={onBack} />}>{children}</ErrorBoundary>;
}

function Crashed({ onBack }: Pick<Props, 'onBack'>) {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  return (
    <Screen>
      <TopBar onBack={onBack} />
      <Message icon={TriangleAlert} text={t('common.crashed')}>
        <Button label={t('common.retry')} onPress={resetBoundary} />
      </Message>
    </Screen>
  );
}
