import useLatestCallback from 'use-latest-callback';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import type { Tone } from '@/styles';
import { createSlots } from '../base/createSlots';
import type { IconName } from '../base/Icon';
import { ListRow, RowIcon } from '../base/ListRow';

export interface SearchResult {
  title: string;
  subtitle: string | null;
  icon: IconName;
  tone?: Tone;
  target: ScreenTarget;
}

const { SlotProvider, Slot } = createSlots<'title' | 'subtitle' | 'icon'>();

export function SearchResultRow({ title, subtitle, icon, tone, target }: SearchResult) {
  const { navigateTo } = useNavigate();
  const openResult = useLatestCallback(() => navigateTo(...target));
  const hasSubtitle = !!subtitle;
  return (
    <SlotProvider value={{ title, subtitle, icon: <RowIcon icon={icon} tone={tone} /> }}>
      <ListRow
        title={<Slot name="title" />}
        subtitle={hasSubtitle && <Slot name="subtitle" />}
        leading={<Slot name="icon" />}
        onPress={openResult}
      />
    </SlotProvider>
  );
}
