import type { StaffMember } from '@fingerpost/domain/records/account';
import { staffMemberRoutes } from '@fingerpost/domain/routes/staff-members';
import { IconButton } from '@/components/base/Button';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useNavigate } from '@/hooks/useNavigate';
import { useProfile } from '@/hooks/useProfile';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';

export function StaffMemberRow({ member, isOnlyMember }: { member: StaffMember; isOnlyMember: boolean }) {
  const { id, email } = member;
  const isSelf = useProfile()?.id === id;
  const { replaceWith } = useNavigate();
  const removal = useRouteMutation(staffMemberRoutes.remove, {
    onSuccess() {
      showToast(`${email} is no longer staff.`);
      if (isSelf) replaceWith('More');
    },
    onError: showErrorToast,
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isSelf ? 'Give up your staff access?' : 'Remove staff access?',
      message: `${email} becomes a resident’s account straight away. Open reports assigned to it become unassigned.`,
      confirmLabel: 'Remove access',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ id });
  }

  return (
    <Row>
      <Stack fill gap="none">
        <Text>{email}</Text>
        {isSelf && (
          <Text variant="caption">
            {isOnlyMember ? 'You. The last staff member cannot be removed.' : 'You'}
          </Text>
        )}
      </Stack>
      <IconButton
        label={`Remove ${email}`}
        icon="account-remove-outline"
        variant="danger"
        disabled={isOnlyMember || removal.isPending}
        onPress={confirmRemoval}
      />
    </Row>
  );
}
