import { useTranslation } from 'react-i18next';
import { useSession } from '../hooks/useSession';
import { showFailure } from '../services/notices';
import { reasonOf } from '../transforms/failure';
import { Button } from './Button';
import { FailureText } from './ErrorText';

/** A failure to pick or save a picture, with the way to the settings if access was denied. */
export function PhotoFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { openSettings } = useSession();
  return (
    <>
      <FailureText error={error} />
      {reasonOf(error) === 'photoAccessDenied' && (
        <Button
          variant="outlined"
          label={t('common.openSettings')}
          onPress={() => void openSettings().catch(showFailure)}
        />
      )}
    </>
  );
}
