import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Disc } from '../cards/Disc';

export function SuccessMark({ size }: { size: number }): ReactNode {
  return (
    <View
      className="rounded-full bg-success-tint"
      style={{ padding: size / 8, marginBottom: size / 8 }}
    >
      <Disc icon={Check} tone="success" isSolid size={size} />
    </View>
  );
}
