import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';
import { Card } from './Card';

interface RowProps {
  title: string;
  /** Shows `title` in the typeface for codes. */
  isCode?: boolean;
  /** Shortens `title` instead of wrapping it, for text without spaces such as an email address. */
  isSingleLine?: boolean;
  detail?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  hidesChevron?: boolean;
  /** Further lines, under `detail`. */
  children?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
}

const LAYOUT_CLASSES = 'flex-row items-center gap-3';

function RowContent({
  title,
  isCode,
  isSingleLine,
  detail,
  leading,
  trailing,
  hidesChevron,
  children,
  onPress,
}: RowProps): ReactNode {
  return (
    <>
      {leading}
      <View className="flex-1">
        <AppText
          variant={isCode ? 'code' : 'strong'}
          numberOfLines={isSingleLine ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ? (
        <View className="max-w-[50%]">{trailing}</View>
      ) : (
        onPress && !hidesChevron && <ChevronRight size={20} color={colors.ink} />
      )}
    </>
  );
}

/** One line of a `RowGroup` or a sheet. */
export function Row(props: RowProps): ReactNode {
  const { onPress, accessibilityLabel } = props;
  const classes = `${LAYOUT_CLASSES} min-h-header py-3`;
  const content = <RowContent {...props} />;
  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${classes} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

/** A row in a card of its own. With a `Disc` as `leading`, it is the numbered card. */
export function RowCard({
  isHighlighted,
  ...props
}: RowProps & { isHighlighted?: boolean }): ReactNode {
  return (
    <Card
      isHighlighted={isHighlighted}
      onPress={props.onPress}
      accessibilityLabel={props.accessibilityLabel}
      className={LAYOUT_CLASSES}
    >
      <RowContent {...props} />
    </Card>
  );
}
