import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export function SectionTitle(props: TextProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      {...props}
    />
  );
}
