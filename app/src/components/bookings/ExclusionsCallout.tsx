import { useVillage } from '@/hooks/useVillage';
import { Callout } from '../base/Callout';

export function ExclusionsCallout() {
  const { cleanup_exclusions } = useVillage();
  if (!cleanup_exclusions) return null;
  return <Callout tone="warning" icon="cancel" title="Not accepted" message={cleanup_exclusions} />;
}
