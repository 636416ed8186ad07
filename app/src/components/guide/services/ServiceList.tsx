import type { CommunityService } from '@fingerpost/domain/records/guide';
import { groupByCategory } from '@fingerpost/domain/rules/categories';
import type { QueryState } from '@/hooks/useRouteQuery';
import { Card } from '../../base/Card';
import { ListPlaceholder } from '../../base/ListPlaceholder';
import { Chevron, ListRow } from '../../base/ListRow';
import { Text } from '../../base/Text';
import { StickySectionList } from '../../list/StickySectionList';
import { getServiceAppearance } from '../categoryAppearance';

interface ServiceListProps {
  services: QueryState<CommunityService[]>;
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export function ServiceList({ services, selectedId, onOpen }: ServiceListProps) {
  return (
    <StickySectionList
      queries={[services]}
      sections={groupByCategory(services.data ?? []).map(({ name, items }) => ({ title: name, data: items }))}
      renderItem={(service) => (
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
      placeholder={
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
