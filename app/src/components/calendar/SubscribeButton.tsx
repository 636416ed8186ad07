import { eventRoutes } from '@fingerpost/domain/routes/events';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { useState } from 'react';
import { copyLink } from '@/device/clipboard';
import { subscribeToCalendar } from '@/device/handoff';
import { useVillage } from '@/hooks/useVillage';
import { useBreakpoints } from '@/styles';
import { Button, IconButton } from '../base/Button';
import { Dialog } from '../base/Dialog';
import { Text } from '../base/Text';

export function SubscribeButton() {
  const village = useVillage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const OpenButton = useBreakpoints().isCompact ? IconButton : Button;
  const feedUrl = village.public_url + buildRoutePath(eventRoutes.getCalendarFeed);

  // The dialog would cover the action's toast.
  function closeAndRun(action: (url: string) => void): void {
    setIsDialogOpen(false);
    action(feedUrl);
  }

  return (
    <>
      <OpenButton
        label="Subscribe"
        icon="calendar-sync-outline"
        variant="tinted"
        size="small"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title="Subscribe to events" onClose={() => setIsDialogOpen(false)}>
          <Text>See every {village.name} event in your own calendar. It keeps itself up to date.</Text>
          <Button
            label="Open in calendar app"
            icon="calendar-sync-outline"
            onPress={() => closeAndRun(subscribeToCalendar)}
          />
          <Button
            label="Copy link"
            icon="link-variant"
            variant="secondary"
            onPress={() => closeAndRun(copyLink)}
          />
          <Text variant="caption" selectable>
            On your calendar’s website, add a calendar from this link: {feedUrl}
          </Text>
        </Dialog>
      )}
    </>
  );
}
