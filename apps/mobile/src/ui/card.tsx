import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps extends PropsWithChildren {
  className?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({ className = '', onPress, accessibilityLabel, children }: CardProps) {
  const cardClassName = `rounded-card bg-card p-4 ${className}`;
  if (onPress === undefined) {
    return <View className={cardClassName}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card bg-card px-4">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `ListCard`, for a virtualized list. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  return (
    <View
      className={`bg-card px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
