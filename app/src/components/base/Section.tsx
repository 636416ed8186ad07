import type { ReactNode } from 'react';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control beside the heading. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
