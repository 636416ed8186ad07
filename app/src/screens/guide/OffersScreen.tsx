import { Button } from '@/components/base/Button';
import { Grid } from '@/components/base/Layout';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { OfferCard } from '@/components/guide/OfferCard';
import { ScreenList } from '@/components/list/ScreenList';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { usePublicList } from '@/hooks/usePublicList';
import { splitIntoRows } from '@/lib/splitIntoRows';
import { useBreakpoints } from '@/styles';

export function OffersScreen() {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const offers = usePublicList('offers');
  const columnCount = isPhone ? 1 : 2;

  return (
    <Screen title="Offers" width="wide" queries={[offers]} isScrollable={false}>
      <ScreenList
        width="wide"
        queries={[offers]}
        items={splitIntoRows(offers.data ?? [], columnCount)}
        getKey={(_row, index) => index}
        renderItem={(row) => (
          <Grid columns={columnCount}>
            {row.map((offer) => (
              <OfferCard key={offer.id} offer={offer} />
            ))}
          </Grid>
        )}
        placeholder={
          <ListPlaceholder
            query={offers}
            icon="tag-outline"
            title="No current offers"
            message="Check back soon, or see who is nearby."
          >
            <Button
              label="Browse the directory"
              variant="secondary"
              onPress={() => navigateTo('Directory')}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
