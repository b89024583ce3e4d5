import { messageTextSchema, type ThreadId } from '@meguri/domain/job';
import { LIMITS } from '@meguri/domain/limits';
import { countCharacters } from '@meguri/domain/text/characters';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Counter } from '../../../shared/components/Counter';
import { ErrorText } from '../../../shared/components/ErrorText';
import { IconButton } from '../../../shared/components/IconButton';
import { Input } from '../../../shared/components/Input';
import { useProblemText } from '../../../shared/hooks/useProblemText';
import { colors, radius, sizes } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { useDraft } from '../useDraft';

interface Props {
  thread: ThreadId;
  onSend: (text: string) => void;
}

/** Only the button sends. Enter confirms a Japanese conversion or starts a new line. */
export function Composer({ thread, onSend }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(thread);
  const { data: text, error } = messageTextSchema.safeParse(draft);
  const problem = useProblemText(draft.trim() ? error?.issues[0]?.message : undefined);

  function send(): void {
    if (text) {
      onSend(text);
      setDraft('');
    }
  }

  return (
    <>
      {problem ? (
        <View style={[layout.wrap, styles.problem]}>
          <ErrorText>{problem}</ErrorText>
          <Counter count={countCharacters(draft)} limit={LIMITS.message} />
        </View>
      ) : null}
      <View style={[layout.row, styles.composer]}>
        <Input
          label={t('jobs.thread.message')}
          placeholder={t('jobs.thread.message')}
          value={draft}
          onChangeText={setDraft}
          isInvalid={problem !== undefined}
          multiline
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('jobs.thread.send')}
          onPress={send}
          disabled={!text}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { justifyContent: 'space-between' },
  composer: { alignItems: 'flex-end' },
  input: { flex: 1, minHeight: sizes.touch, maxHeight: 3 * sizes.touch },
  send: { borderRadius: radius.pill, backgroundColor: colors.accentFill },
});
