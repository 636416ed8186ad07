import { Button, type ButtonProps, IconButton } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { useBreakpoints } from '@/styles';

type StaffHeaderButtonProps = Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'> & { icon: IconName };

/** An action of the staff header. A phone shows only its icon, so that the header stays on one row. */
export function StaffHeaderButton({ isBusy, ...props }: StaffHeaderButtonProps) {
  return useBreakpoints().isPhone ? (
    <IconButton {...props} icon={isBusy ? 'timer-sand' : props.icon} variant="inverse" disabled={isBusy} />
  ) : (
    <Button {...props} variant="inverse" size="small" isBusy={isBusy} />
  );
}
