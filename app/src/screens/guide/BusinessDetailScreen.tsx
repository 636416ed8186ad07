import { BusinessDetails } from '@/components/guide/business/BusinessDetails';
import { MissingRecord } from '@/components/guide/MissingRecord';
import { Screen } from '@/components/screen/Screen';
import { usePublicList } from '@/hooks/usePublicList';
import type { ScreenProps } from '@/navigation/screenTable';

export function BusinessDetailScreen({ route }: ScreenProps<'BusinessDetail'>) {
  const businesses = usePublicList('businesses');
  const business = businesses.data?.find(({ id }) => id === route.params.id);
  if (!business) return <MissingRecord kind="business" query={businesses} />;
  return (
    <Screen title={business.name} queries={[businesses]}>
      <BusinessDetails business={business} />
    </Screen>
  );
}
