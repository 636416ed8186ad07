import { accountRoutes } from '@fingerpost/domain/routes/account';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Grid } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { DownloadButton } from '@/components/files/DownloadButton';
import { GroundAlertsCard } from '@/components/grounds/GroundAlertsCard';
import { Screen } from '@/components/screen/Screen';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useNavigate } from '@/hooks/useNavigate';
import { useProfile } from '@/hooks/useProfile';
import { usePublicList } from '@/hooks/usePublicList';
import { useBreakpoints } from '@/styles';

export function AccountScreen() {
  const profile = useProfile();
  const grounds = usePublicList('grounds');
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const { signOut, deleteAccount } = useAccountActions();
  if (!profile) return null;

  return (
    <Screen title="Account" queries={[grounds]}>
      <Card>
        <ListRow
          icon={profile.role === 'staff' ? 'shield-account-outline' : 'account-outline'}
          title={profile.email}
          subtitle={profile.role === 'staff' ? 'Council staff' : 'Resident'}
        />
        <Button
          label="Sign out"
          icon="logout"
          variant="secondary"
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Text variant="caption">Signing out also clears any unsent drafts from this device.</Text>
      </Card>
      <GroundAlertsCard grounds={grounds.data ?? []} />
      <Card>
        <ListRow
          icon="lock-outline"
          title="Your data"
          subtitle="What the council stores about you."
          onPress={() => navigateTo('About')}
        />
        <Grid columns={isPhone ? 1 : 2}>
          <DownloadButton
            label="Download my data"
            variant="secondary"
            route={accountRoutes.exportData}
            input={{}}
          />
          <Button
            label="Delete account"
            icon="trash-can-outline"
            variant="danger"
            isBusy={deleteAccount.isPending}
            onPress={deleteAccount.mutate}
          />
        </Grid>
      </Card>
    </Screen>
  );
}
