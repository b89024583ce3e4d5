import { useTranslation } from 'react-i18next';
import { reasonOf } from '../transforms/failure';
import { Text } from './Text';

export function ErrorText({ children }: { children: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="note" color="error">
      {children}
    </Text>
  );
}

/** An error in words, or nothing while there is none. */
export function FailureText({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <ErrorText>{t(`failures.${reasonOf(error)}`)}</ErrorText> : null;
}
