import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { MenuRow } from './MenuRow';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function MoreMenu({ items }: { items: MenuItem[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('common.more')}
          onClose={close}
          actions={<Button variant="outlined" label={t('common.close')} onPress={close} />}
        >
          <View>
            {items.map(item => (
              <MenuRow
                {...item}
                key={item.label}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
