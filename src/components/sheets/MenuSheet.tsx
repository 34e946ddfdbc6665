import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Disc } from '../cards/Disc';
import { Row } from '../cards/Row';
import { Sheet } from './Sheet';

interface MenuItem {
  icon: LucideIcon;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuProps {
  title: string;
  /** `false` entries are skipped. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, items, onClose }: MenuProps & { onClose(): void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ icon, label, detail, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              detail={detail}
              accessibilityLabel={label}
              hidesChevron
              leading={<Disc icon={icon} tone={isDestructive ? 'danger' : 'brand'} size={40} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** The header's "more" button with its menu. */
export function MenuButton(props: MenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
