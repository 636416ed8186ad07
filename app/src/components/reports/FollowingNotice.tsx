import type { RedactedReport } from '@fingerpost/domain/records/reports';
import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { Button } from '../base/Button';
import { Text } from '../base/Text';

export function FollowingNotice({ report: { id, reference } }: { report: RedactedReport }) {
  const { replaceWith } = useNavigate();
  const unfollow = useRouteMutation(reportRoutes.unfollow, {
    onSuccess() {
      showToast(`You no longer follow ${reference}.`);
      replaceWith('MyReports');
    },
    onError: showErrorToast,
  });

  return (
    <>
      <Text color="mutedText">
        Someone else reported this, and you hear when its status changes. What they wrote stays private.
      </Text>
      <Button
        label="Unfollow"
        icon="bell-off-outline"
        variant="secondary"
        size="small"
        isBusy={unfollow.isPending}
        onPress={() => unfollow.mutate({ id })}
      />
    </>
  );
}
