import { HOUR_MS } from '@fingerpost/domain/time/calendar';
import { Workbox } from 'workbox-window';

// Browsers omit the API outside secure contexts and in some private modes.
const workbox = 'serviceWorker' in navigator ? new Workbox('/service-worker.js') : null;

// Registration and update checks fail while offline; the next check tries again.
const ignoreFailure = () => {};

/** Installs the service worker, and reports when a newer release has been downloaded. */
export function watchForRelease(onReleaseReady: () => void): () => void {
  const checkForRelease = () => void (document.hidden || workbox?.update().catch(ignoreFailure));
  const interval = setInterval(checkForRelease, HOUR_MS);
  document.addEventListener('visibilitychange', checkForRelease);
  workbox?.addEventListener('waiting', onReleaseReady);
  workbox?.register().catch(ignoreFailure);

  return () => {
    clearInterval(interval);
    document.removeEventListener('visibilitychange', checkForRelease);
    workbox?.removeEventListener('waiting', onReleaseReady);
  };
}

function waitForEvent(target: EventTarget, type: string): Promise<unknown> {
  return new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
}

/** Reloads the page on the server's current release. Other tabs keep running the one that they loaded. */
export async function loadLatestRelease(): Promise<void> {
  const registration = workbox && (await navigator.serviceWorker.getRegistration());
  await registration?.update().catch(ignoreFailure);
  if (registration?.installing) await waitForEvent(registration.installing, 'statechange');
  if (registration?.waiting) {
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    await waitForEvent(navigator.serviceWorker, 'controllerchange');
  }
  window.location.reload();
}
