import type { ReactNode } from 'react';
import { Stack } from '../base/Layout';
import { Logo } from '../base/Logo';
import { Text } from '../base/Text';

/** Fills the window while no screen can be shown. */
export function LaunchView({ children }: { children: ReactNode }) {
  return (
    <Stack role="main" fill align="center" justify="center" gap="sm">
      <Logo size={72} />
      <Text variant="title" headingLevel={1}>
        Fingerpost
      </Text>
      {children}
    </Stack>
  );
}
