import { staffMemberRoutes } from '@fingerpost/domain/routes/staff-members';
import type { SelectOption } from '@/components/form/OptionDialog';
import { useProfile } from '@/hooks/useProfile';
import { useRouteQuery } from '@/hooks/useRouteQuery';

/** Returns an option for each staff member, the signed-in one first. */
export function useStaffOptions(): SelectOption<string>[] {
  const profile = useProfile();
  const { data: members = [] } = useRouteQuery(staffMemberRoutes.list, {});
  const colleagues = members
    .filter(({ id }) => id !== profile?.id)
    .map(({ id, email }) => ({ value: id, label: email }));
  return profile
    ? [{ value: profile.id, label: 'Me', description: profile.email }, ...colleagues]
    : colleagues;
}
