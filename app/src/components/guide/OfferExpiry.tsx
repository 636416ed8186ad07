import type { Offer } from '@fingerpost/domain/records/guide';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatRelativeDate } from '@fingerpost/domain/time/format';
import { useVillageTime } from '@/hooks/useVillage';
import { IconText } from '../base/IconText';

export function OfferExpiry({ offer }: { offer: Offer }) {
  const lastDay = formatRelativeDate(offer.valid_to, getToday(useVillageTime()), 'medium');
  return <IconText icon="tag-outline" text={`Last day: ${lastDay}`} color="accentText" />;
}
