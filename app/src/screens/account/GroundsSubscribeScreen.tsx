import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Skeleton } from '@/components/base/Skeleton';
import { Screen } from '@/components/screen/Screen';
import { useGroundAlertsToggle } from '@/hooks/useGroundAlertsToggle';
import { useNavigate } from '@/hooks/useNavigate';

/** Where the alerts switch sends a visitor. As a route of its own, it also survives signing in by link. */
export function GroundsSubscribeScreen() {
  const toggle = useGroundAlertsToggle();
  const { replaceWith } = useNavigate();
  const isFocused = useIsFocused();
  const turnOnAlerts = useEffectEvent(() => toggle.mutate(true, { onSettled: () => replaceWith('Grounds') }));
  useEffect(() => {
    if (isFocused) turnOnAlerts();
  }, [isFocused]);

  return (
    <Screen title="Grounds">
      <Skeleton />
    </Screen>
  );
}
