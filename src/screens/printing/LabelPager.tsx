import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Chip } from '../../components/cards/Chip';
import { AppText } from '../../components/text/AppText';
import { sizes } from '../../constants/theme';
import type { PrintableLabel } from '../../domain/labels/content';
import { LabelPreview } from './LabelPreview';

const MAX_DOT_COUNT = 10;

interface LabelPagerProps {
  labels: PrintableLabel[];
  onSelectOne(label: PrintableLabel): void;
}

function PageIndicator({ index, count }: { index: number; count: number }): ReactNode {
  const { t } = useTranslation();
  if (count > MAX_DOT_COUNT) {
    return (
      <AppText variant="label">
        {t('printing.label.bottleNumber', { number: index + 1, total: count })}
      </AppText>
    );
  }
  return Array.from({ length: count }, (_, dotIndex) => (
    <View
      key={dotIndex}
      className={`h-2 rounded-full ${dotIndex === index ? 'w-6 bg-brand' : 'w-2 bg-line'}`}
    />
  ));
}

export function LabelPager({ labels, onSelectOne }: LabelPagerProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<PrintableLabel>>(null);
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, sizes.column));
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const index = Math.min(Math.max(scrolledIndex, 0), labels.length - 1);
  const label = labels[index];

  function changePage(step: number): void {
    const newIndex = (index + step + labels.length) % labels.length;
    setScrolledIndex(newIndex);
    listRef.current?.scrollToOffset({ offset: newIndex * width, animated: false });
  }

  return (
    <View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        style={{ marginHorizontal: -sizes.gutter }}
        data={labels}
        keyExtractor={({ code }) => code}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item }) => (
          <View className="grow px-gutter" style={{ width }}>
            <LabelPreview label={item} />
          </View>
        )}
      />
      {labels.length > 1 && (
        <View className="-mb-3 flex-row items-center justify-center gap-1.5">
          <IconButton
            isPlain
            color="muted"
            icon={ChevronLeft}
            label={t('printing.previousLabel')}
            onPress={() => changePage(-1)}
          />
          <PageIndicator index={index} count={labels.length} />
          <IconButton
            isPlain
            color="muted"
            icon={ChevronRight}
            label={t('printing.nextLabel')}
            onPress={() => changePage(1)}
          />
        </View>
      )}
      {label && label.printCount > 0 && (
        <View className="-mb-2 min-h-control flex-row flex-wrap items-center justify-center gap-x-2">
          <Chip tone="success" label={t('printing.printCount', { count: label.printCount })} />
          {labels.length > 1 && (
            <Button
              variant="link"
              label={t('printing.printOne')}
              onPress={() => onSelectOne(label)}
            />
          )}
        </View>
      )}
    </View>
  );
}
