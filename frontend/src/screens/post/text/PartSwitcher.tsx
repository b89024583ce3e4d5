import { visibleText } from '@meguri/domain/text/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { IconButton } from '../../../shared/components/IconButton';
import { MenuRow } from '../../../shared/components/MenuRow';
import { layout } from '../../../shared/theme/layout';

interface Props {
  body: string[];
  index: number;
  onOpen: (index: number) => void;
}

const FIRST_WORDS = /\S.{0,23}/u;
const FIRST_WORDS_SOURCE_UNITS = 300;

const firstWordsOf = (part: string) =>
  FIRST_WORDS.exec(visibleText(part.slice(0, FIRST_WORDS_SOURCE_UNITS)))?.[0] ?? '';

export function PartSwitcher({ body, index, onOpen }: Props) {
  const { t } = useTranslation();
  const [isListing, setIsListing] = useState(false);
  const close = () => setIsListing(false);
  return (
    <View style={layout.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('post.text.previousSection')}
        onPress={() => onOpen(index - 1)}
        disabled={index === 0}
      />
      <Button
        variant="plain"
        label={t('post.text.section', { section: index + 1, total: body.length })}
        onPress={() => setIsListing(true)}
        style={layout.fill}
      />
      <IconButton
        icon={ChevronRight}
        label={t('post.text.nextSection')}
        onPress={() => onOpen(index + 1)}
        disabled={index === body.length - 1}
      />
      {isListing && (
        <Dialog
          title={t('post.text.sections')}
          onClose={close}
          actions={<Button variant="outlined" label={t('common.close')} onPress={close} />}
        >
          <View>
            {body.map((part, at) => (
              <MenuRow
                key={at}
                label={`${at + 1}. ${firstWordsOf(part)}`}
                color={at === index ? 'accentText' : 'title'}
                onPress={() => {
                  close();
                  onOpen(at);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}
