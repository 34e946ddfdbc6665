import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Marks the next job with a plum outline. */
  isHighlighted?: boolean;
  onPress?(): void;
  /** Without it, a screen reader reads the card's text. */
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  isHighlighted,
  onPress,
  accessibilityLabel,
  className = '',
}: CardProps): ReactNode {
  const classes = `rounded-card bg-white ${isHighlighted ? 'border-2 border-brand p-[15px]' : 'border border-line p-4'} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${classes} active:bg-field`}
    >
      {children}
    </Pressable>
  );
}

/** A card of `Row` elements with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-card border border-line bg-white px-4">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-line" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
