import { formatCount } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import type { Tone } from '@/styles';

export interface Task {
  title: string;
  buttonLabel: string;
  target: ScreenTarget;
  tone?: Tone;
}

export function buildPinTask(businessCount: number): Task {
  const title = `${formatCount(businessCount, 'business needs', 'businesses need')} a pin`;
  return { title, buttonLabel: 'Place pins', target: ['StaffNeedsPin'], tone: 'warning' };
}

/** Points to work that is done on another screen. */
export function TaskCallout({ title, buttonLabel, target, tone = 'info' }: Task) {
  const { navigateTo } = useNavigate();
  return (
    <Callout
      tone={tone}
      title={title}
      action={
        <Button label={buttonLabel} variant="secondary" size="small" onPress={() => navigateTo(...target)} />
      }
    />
  );
}
