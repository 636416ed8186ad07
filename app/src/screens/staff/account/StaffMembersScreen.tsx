import { staffMemberRoutes } from '@fingerpost/domain/routes/staff-members';
import { formatCount } from '@fingerpost/domain/text';
import { Fragment } from 'react';
import { Card, Divider } from '@/components/base/Card';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { AddStaffMemberCard } from '@/components/staff/account/AddStaffMemberCard';
import { StaffMemberRow } from '@/components/staff/account/StaffMemberRow';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function StaffMembersScreen() {
  const query = useRouteQuery(staffMemberRoutes.list, {});
  return (
    <Screen title="Staff members" subtitle="Who can use the staff area" appearance="staff" queries={[query]}>
      <AddStaffMemberCard />
      <QueryView query={query}>
        {(members) => (
          <Card title={`${formatCount(members.length, 'person', 'people')} with access`} gap="sm">
            {members.map((member) => (
              <Fragment key={member.id}>
                <Divider />
                <StaffMemberRow member={member} isOnlyMember={members.length === 1} />
              </Fragment>
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
