import type { FieldProblem } from '@meguri/domain/fields';
import { useTranslation } from 'react-i18next';
import { problems } from '../i18n/strings/problems';

function isFieldProblem(name: string): name is FieldProblem {
  return name in problems;
}

/** Puts a schema's message, such as `tooLong:30`, into words. */
export function useProblemText(message: string | undefined): string | undefined {
  const { t } = useTranslation();
  if (message === undefined) {
    return undefined;
  }
  const [name = '', limit] = message.split(':');
  return isFieldProblem(name)
    ? t(`problems.${name}`, { limit: Number(limit) })
    : t('problems.required');
}
