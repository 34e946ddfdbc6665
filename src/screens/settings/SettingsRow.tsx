import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Disc } from '../../components/cards/Disc';
import { Row } from '../../components/cards/Row';

interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress(): void;
}

export function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      accessibilityLabel={rowProps.title}
      leading={<Disc icon={icon} tone="brand" size={40} />}
    />
  );
}
