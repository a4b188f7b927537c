import type { ReactNode } from 'react';
import { Stack, Text } from '../../components/ui';

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="md">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
