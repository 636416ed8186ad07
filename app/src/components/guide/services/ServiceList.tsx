import type { CommunityService } from '@fingerpost/domain/records/guide';
import { groupByCategory } from '@fingerpost/domain/rules/categories';
import { SectionList } from 'react-native';
import type { QueryState } from '@/hooks/useRouteQuery';
import { Card } from '../../base/Card';
import { ListPlaceholder } from '../../base/ListPlaceholder';
import { Chevron, ListRow } from '../../base/ListRow';
import { Text } from '../../base/Text';
import { getScrollProps } from '../../screen/Screen';
import { getServiceAppearance } from '../categoryAppearance';
import { StickyHeading } from '../StickyHeading';

interface ServiceListProps {
  services: QueryState<CommunityService[]>;
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export function ServiceList({ services, selectedId, onOpen }: ServiceListProps) {
  return (
    <SectionList
      {...getScrollProps([services], 'wide')}
      stickySectionHeadersEnabled
      sections={groupByCategory(services.data ?? []).map(({ name, items }) => ({
        key: name,
        name,
        data: items,
      }))}
      renderSectionHeader={({ section }) => <StickyHeading title={section.name} />}
      renderItem={({ item: service }) => (
        <Card onPress={() => onOpen(service.id)} isSelected={service.id === selectedId} testID="service-card">
          <ListRow title={service.name} {...getServiceAppearance(service.category)} trailing={<Chevron />}>
            {service.description !== '' && (
              <Text variant="caption" numberOfLines={2}>
                {service.description}
              </Text>
            )}
          </ListRow>
        </Card>
      )}
      ListEmptyComponent={
        <ListPlaceholder
          query={services}
          icon="hand-heart-outline"
          title="No services listed yet"
          message="Contact the council to ask what help is available."
        />
      }
    />
  );
}
