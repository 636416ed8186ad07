import type { ComponentProps } from 'react';
import { useBreakpoints } from '@/styles';
import { Button, IconButton } from '../base/Button';

/** A screen's main action in its title bar. On a phone only the icon fits. */
export function HeaderButton(props: ComponentProps<typeof IconButton>) {
  return useBreakpoints().isPhone ? (
    <IconButton variant="primary" {...props} />
  ) : (
    <Button size="small" {...props} />
  );
}
