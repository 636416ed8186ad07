import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { groupByCategory } from '@fingerpost/domain/rules/categories';
import type { MapPin } from '../../map/VillageMap';
import { getCategoryAppearance } from '../categoryAppearance';

export function toBusinessPins(businesses: PublicBusiness[]): MapPin[] {
  // Grouping finds each category's appearance once instead of once per pin.
  return groupByCategory(businesses).flatMap((category) => {
    const { icon, tone } = getCategoryAppearance(category.name);
    return category.items.map(({ id, name, lat, lng }) => ({ id, name, lat, lng, icon, tone }));
  });
}
