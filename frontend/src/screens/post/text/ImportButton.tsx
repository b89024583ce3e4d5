import { splitIntoChunks } from '@meguri/domain/text/chunks';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { FailureText } from '../../../shared/components/ErrorText';
import { Text } from '../../../shared/components/Text';
import { useSession } from '../../../shared/hooks/useSession';
import { AddingGuard } from '../components/AddingGuard';
import { appendText } from './BodyTransform';
import { pickText } from './ImportService';

interface Props {
  body: string[];
  onImport: (body: string[]) => void;
}

/** Brings in a `.txt` file, and asks first if there is text that it could replace. */
export function ImportButton({ body, onImport }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const file = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: () => pickText(session),
  });
  const imported = file.data;
  const hasText = body.some(Boolean);

  function finish(parts: string[]): void {
    onImport(parts);
    file.reset();
  }

  function onSuccess(text: string | null): void {
    if (text && !hasText) {
      finish(splitIntoChunks(text));
    }
  }

  return (
    <>
      <Button
        variant="dashed"
        icon={FileUp}
        label={t('post.text.import')}
        onPress={() => file.mutate(undefined, { onSuccess })}
        isBusy={file.isPending}
      />
      <FailureText error={file.error} />
      <AddingGuard isAdding={file.isPending} />
      {imported && hasText ? (
        <Dialog
          title={t('post.text.import')}
          onClose={file.reset}
          actions={
            <>
              <Button variant="plain" label={t('common.cancel')} onPress={file.reset} />
              <Button
                variant="outlined"
                label={t('post.text.replace')}
                onPress={() => finish(splitIntoChunks(imported))}
              />
              <Button
                label={t('post.text.append')}
                onPress={() => finish(appendText(body, imported))}
              />
            </>
          }
        >
          <Text>{t('post.text.importQuestion')}</Text>
        </Dialog>
      ) : null}
    </>
  );
}
