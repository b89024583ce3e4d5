import { LIMITS } from '@meguri/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Counter } from '../../../shared/components/Counter';
import { Field } from '../../../shared/components/Field';
import { Input } from '../../../shared/components/Input';
import { Prose } from '../../../shared/components/prose/Prose';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { MARKUP_KINDS } from './BodyTransform';
import { ImportButton } from './ImportButton';
import { PartSwitcher } from './PartSwitcher';
import { useBodyEditor } from './useBodyEditor';

export function BodyField() {
  const { t } = useTranslation();
  const editor = useBodyEditor();
  const [isPreview, setIsPreview] = useState(false);

  return (
    <View style={layout.stack}>
      <Field
        label={t('post.text.label')}
        aside={<Counter count={editor.characters} limit={LIMITS.body} />}
        problem={editor.problem}
      >
        {editor.body.length > 1 && (
          <PartSwitcher body={editor.body} index={editor.index} onOpen={editor.openPart} />
        )}
        {isPreview ? (
          <ScrollView key={editor.index} nestedScrollEnabled tabIndex={0} style={styles.preview}>
            <View style={styles.previewMargin}>
              <Prose source={editor.inputProps.value} />
            </View>
          </ScrollView>
        ) : (
          <Input
            key={editor.index}
            {...editor.inputProps}
            multiline
            label={t('post.text.label')}
            isInvalid={editor.problem !== undefined}
            style={styles.input}
          />
        )}
      </Field>
      <View style={styles.tools}>
        {MARKUP_KINDS.map(kind => (
          <Touchable
            key={kind}
            label={t(`post.text.markup.${kind}`)}
            onPress={() => editor.insert(kind)}
            disabled={isPreview}
            style={[layout.centered, styles.tool]}
          >
            <Badge color="title" label={t(`post.text.markup.${kind}`)} />
          </Touchable>
        ))}
      </View>
      <SwitchRow label={t('post.text.preview')} isOn={isPreview} onChange={setIsPreview} />
      <ImportButton body={editor.body} onImport={editor.replaceBody} />
    </View>
  );
}

const EDITOR_HEIGHT = 260;

const styles = StyleSheet.create({
  input: { height: EDITOR_HEIGHT },
  preview: { height: EDITOR_HEIGHT, borderRadius: radius.card, backgroundColor: colors.page },
  previewMargin: { padding: space.md },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tool: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.inset },
});
