import { useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ReceivedPush } from '@/device/pushGateway';
import { useAppServices } from '@/hooks/useAppServices';
import { useProfile } from '@/hooks/useProfile';
import { buildProfileQuery } from '@/lib/profileRequests';
import { showToast } from '@/lib/toasts';

/** Keeps the session current and handles pushes. It must mount after the navigator, which a tapped push uses. */
export function AccountSync() {
  const services = useAppServices();
  const { pushGateway, queryClient, session } = services;
  const openPath = useLinkTo();

  const handlePush = useEffectEvent(({ title, path, wasOpened }: ReceivedPush) => {
    void queryClient.invalidateQueries();
    const action = path?.startsWith('/') ? { label: 'View', onPress: () => openPath(path) } : undefined;
    if (wasOpened) action?.onPress();
    else showToast(title, 'info', action);
  });

  useQuery(buildProfileQuery(services, useProfile()?.id));
  useEffect(() => session.watchOtherTabs(), [session]);
  useEffect(() => pushGateway.onReceive((push) => handlePush(push)), [pushGateway]);
  return null;
}
