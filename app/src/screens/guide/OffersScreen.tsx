import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { OfferCard } from '@/components/guide/OfferCard';
import { getScrollProps, Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { usePublicList } from '@/hooks/usePublicList';
import { spacing, useBreakpoints } from '@/styles';

export function OffersScreen() {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const offers = usePublicList('offers');
  const columnCount = isPhone ? 1 : 2;

  return (
    <Screen title="Offers" width="wide" queries={[offers]} isScrollable={false}>
      <FlatList
        // A mounted FlatList cannot change its `numColumns`.
        key={columnCount}
        {...getScrollProps([offers], 'wide')}
        numColumns={columnCount}
        columnWrapperStyle={isPhone ? undefined : styles.row}
        data={offers.data}
        renderItem={({ item }) => (
          <View style={!isPhone && styles.halfRow}>
            <OfferCard offer={item} />
          </View>
        )}
        ListEmptyComponent={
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

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  halfRow: { width: '50%', paddingHorizontal: spacing.xs },
});
