import type { ReactNode } from 'react';
import { View } from 'react-native';

export function FieldPair({
  children: [left, right],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{left}</View>
      <View className="flex-1">{right}</View>
    </View>
  );
}
