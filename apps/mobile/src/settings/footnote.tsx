import { Text } from '~/ui';

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="secondary" className="px-1">
      {children}
    </Text>
  );
}
