import { LIMITS } from '@meguri/domain/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { layout } from '../../../shared/theme/layout';
import { LINK_KINDS, type DraftValues, type LinkedWork, type LinkKind } from '../drafts/draft';
import { LinkPicker } from './LinkPicker';

const MAX_LINKS: Record<LinkKind, number> = { previous: 1, next: 1, related: LIMITS.relatedLinks };

export function LinksField({ workId }: { workId: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<DraftValues>();
  const { value: links, onChange } = useController({ control, name: 'links' }).field;
  const [picking, setPicking] = useState<LinkKind | null>(null);

  function add(kind: LinkKind, { id, title }: LinkedWork): void {
    onChange({ ...links, [kind]: [...links[kind], { id, title }] });
    setPicking(null);
  }

  function remove(kind: LinkKind, id: string): void {
    onChange({ ...links, [kind]: links[kind].filter(work => work.id !== id) });
  }

  return (
    <View style={layout.stack}>
      {LINK_KINDS.map(kind => (
        <Fragment key={kind}>
          {links[kind].map(({ id, title }) => (
            <View key={id} style={layout.row}>
              <View style={layout.fill}>
                <Text variant="tag" color="accentText">
                  {t(`work.links.${kind}`)}
                </Text>
                <Text variant="strong" numberOfLines={2}>
                  {title}
                </Text>
              </View>
              <IconButton
                icon={X}
                color="secondary"
                label={t('post.links.remove', { title })}
                onPress={() => remove(kind, id)}
              />
            </View>
          ))}
          {links[kind].length < MAX_LINKS[kind] && (
            <Button
              variant="dashed"
              icon={Plus}
              label={t(`post.links.add.${kind}`)}
              onPress={() => setPicking(kind)}
            />
          )}
        </Fragment>
      ))}
      {picking && (
        <LinkPicker
          workId={workId}
          kind={picking}
          linkedIds={LINK_KINDS.flatMap(kind => links[kind].map(work => work.id))}
          onPick={work => add(picking, work)}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}
