import type { Ground } from '@fingerpost/domain/records/grounds';
import { Platform } from 'react-native';
import { useGroundAlertsToggle } from '@/hooks/useGroundAlertsToggle';
import { useNavigate } from '@/hooks/useNavigate';
import { useProfile } from '@/hooks/useProfile';
import { useVillage } from '@/hooks/useVillage';
import { AllowNotificationsButton } from '../account/AllowNotificationsButton';
import { Card, Divider } from '../base/Card';
import { SwitchRow } from '../form/SwitchRow';
import { AlertGroundsRow } from './AlertGroundsRow';

export function GroundAlertsCard({ grounds }: { grounds: Ground[] }) {
  const profile = useProfile();
  const toggle = useGroundAlertsToggle();
  const { navigateTo } = useNavigate();
  const subscriber = profile?.ground_alerts ? profile : null;
  const hasPush = useVillage().has_push;
  const deliveryText = hasPush && subscriber?.push_token ? 'Sent to your phone.' : 'Sent to you by email.';

  return (
    <Card gap="sm">
      <SwitchRow
        label="Ground alerts"
        description={subscriber ? deliveryText : 'Hear when a ground closes or reopens.'}
        value={toggle.isPending ? toggle.variables : subscriber !== null}
        onChange={(isOn) => (profile ? toggle.mutate(isOn) : navigateTo('GroundsSubscribe'))}
      />
      {hasPush && subscriber && !subscriber.push_token && Platform.OS !== 'web' && (
        <AllowNotificationsButton />
      )}
      {subscriber && grounds.length > 0 && (
        <>
          <Divider />
          <AlertGroundsRow grounds={grounds} chosenIds={subscriber.alert_ground_ids} />
        </>
      )}
    </Card>
  );
}
