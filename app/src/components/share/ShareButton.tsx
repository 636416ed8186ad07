import { shareLink } from '@/device/share';
import { useVillage } from '@/hooks/useVillage';
import { showToast } from '@/lib/toasts';
import { IconButton } from '../base/Button';

/** A round button for a screen's `actions`. `path` is the screen's web address, such as `/grounds`. */
export function ShareButton({ title, path }: { title: string; path: string }) {
  const url = useVillage().public_url + path;
  return (
    <IconButton
      label={`Share ${title}`}
      icon="share-variant-outline"
      onPress={() =>
        shareLink(title, url).catch(() => showToast(`This could not be shared. Its link is ${url}`, 'danger'))
      }
    />
  );
}
