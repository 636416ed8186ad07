import { MissingRecord } from '@/components/guide/MissingRecord';
import { ServiceDetails } from '@/components/guide/services/ServiceDetails';
import { Screen } from '@/components/screen/Screen';
import { usePublicList } from '@/hooks/usePublicList';
import type { ScreenProps } from '@/navigation/screenTable';

export function ServiceDetailScreen({ route }: ScreenProps<'ServiceDetail'>) {
  const services = usePublicList('services');
  const service = services.data?.find(({ id }) => id === route.params.id);
  if (!service) return <MissingRecord kind="service" query={services} />;
  return (
    <Screen title={service.name} queries={[services]}>
      <ServiceDetails service={service} />
    </Screen>
  );
}
