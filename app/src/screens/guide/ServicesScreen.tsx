import { ServiceDetails } from '@/components/guide/services/ServiceDetails';
import { ServiceList } from '@/components/guide/services/ServiceList';
import { DetailPane } from '@/components/screen/DetailPane';
import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePublicList } from '@/hooks/usePublicList';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

export function ServicesScreen({ route }: ScreenProps<'Services'>) {
  const { isDesk } = useBreakpoints();
  const services = usePublicList('services');
  const openService = useOpenRecord('ServiceDetail');
  const selectedService = isDesk
    ? (services.data?.find(({ id }) => id === route.params?.selected) ?? services.data?.[0])
    : undefined;

  return (
    <Screen title="Community services" width="wide" queries={[services]} isScrollable={false}>
      <SplitView
        list={<ServiceList services={services} selectedId={selectedService?.id} onOpen={openService} />}
        detail={
          selectedService && (
            <DetailPane
              key={selectedService.id}
              label={selectedService.name}
              shouldTakeFocus={selectedService.id === route.params?.selected}
            >
              <ServiceDetails service={selectedService} />
            </DetailPane>
          )
        }
      />
    </Screen>
  );
}
