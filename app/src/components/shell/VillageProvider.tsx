import { publicRoutes } from '@fingerpost/domain/routes/public';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppServices } from '@/hooks/useAppServices';
import { VillageContext } from '@/hooks/useVillage';
import { buildQueryOptions } from '@/lib/queryCache';
import { LoadError } from '../base/QueryView';
import { LaunchView } from './LaunchView';

/** Renders its children once the village's name and time zone are known. */
export function VillageProvider({ children }: { children: ReactNode }) {
  const village = useQuery(buildQueryOptions(useAppServices().api, publicRoutes.getVillage, {}));
  if (village.data) return <VillageContext value={village.data}>{children}</VillageContext>;
  return (
    <LaunchView>{village.error && <LoadError error={village.error} onRetry={village.refetch} />}</LaunchView>
  );
}
