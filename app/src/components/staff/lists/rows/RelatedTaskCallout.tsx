import type { ListName } from '@fingerpost/domain/lists/names';
import { formatCount } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import type { Tone } from '@/styles';

interface RelatedTask {
  title: string;
  buttonLabel: string;
  target: ScreenTarget;
  tone?: Tone;
}

const RELATED_TASKS: Partial<Record<ListName, RelatedTask>> = {
  'car-parks': { title: 'Entering a count?', buttonLabel: 'Live counts', target: ['StaffParking'] },
  grounds: { title: 'Closing several?', buttonLabel: 'Set status', target: ['StaffGrounds'] },
  'collection-dates': {
    title: 'Adding a weekly run?',
    buttonLabel: 'Set up dates',
    target: ['StaffCollectionDates'],
  },
};

/** Returns the work on a list that has a screen of its own. */
export function getRelatedTask(listName: ListName, unpinnedCount: number): RelatedTask | undefined {
  if (unpinnedCount === 0) return RELATED_TASKS[listName];
  const title = `${formatCount(unpinnedCount, 'business needs', 'businesses need')} a pin`;
  return { title, buttonLabel: 'Place pins', target: ['StaffNeedsPin'], tone: 'warning' };
}

export function RelatedTaskCallout({
  task: { title, buttonLabel, target, tone = 'info' },
}: {
  task: RelatedTask;
}) {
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
