import { publicRoutes } from '@fingerpost/domain/routes/public';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from '@/device/network';
import type { AppServices } from './appServices';
import { PRIVATE_QUERIES } from './queryCache';

const TICK_INTERVAL_MS = 5_000;

/** Keeps the clock, the online state and the queries current. Returns the function that stops it. */
export function startBackgroundRefresh(services: AppServices): () => void {
  const { serverUrl, queryClient, session, serverClock, onlineStore, probeServer } = services;

  function handleTick(): void {
    if (!focusManager.isFocused()) return;
    serverClock.updateTime();
    if (!onlineStore.getState()) void probeServer();
  }

  let previousToken = session.store.getState().token;
  function refetchAfterSignIn(): void {
    const { token } = session.store.getState();
    if (token && token !== previousToken) void queryClient.invalidateQueries(PRIVATE_QUERIES);
    previousToken = token;
  }

  const tickInterval = setInterval(handleTick, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    handleTick();
  });
  const unsubscribers = [
    session.store.subscribe(refetchAfterSignIn),
    onlineStore.subscribe(() => {
      if (onlineStore.getState()) void queryClient.invalidateQueries({}, { cancelRefetch: false });
    }),
    watchNetwork(serverUrl + buildRoutePath(publicRoutes.getHealth), (isConnected) =>
      isConnected ? handleTick() : onlineStore.setState(false),
    ),
  ];

  return () => {
    clearInterval(tickInterval);
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
