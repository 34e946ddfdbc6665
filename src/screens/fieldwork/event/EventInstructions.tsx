import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { InstructionPanel } from '../../../components/feedback/InstructionPanel';

const EXCERPT_WORD_COUNT = 16;
const MAX_UNCOLLAPSED_WORD_COUNT = 35;

/** Collapses a long `text`, which would push the location list off the screen. */
export function EventInstructions({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const words = text.split(/\s+/);
  if (isExpanded || words.length <= MAX_UNCOLLAPSED_WORD_COUNT)
    return <InstructionPanel text={text} />;
  return (
    <View className="-mb-3">
      <InstructionPanel text={`${words.slice(0, EXCERPT_WORD_COUNT).join(' ')} …`} />
      <Button
        variant="link"
        label={t('fieldwork.event.showInstructions')}
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}
