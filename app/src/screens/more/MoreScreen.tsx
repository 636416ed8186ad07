import { Card, Divider } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { Grid } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenTarget } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

const TILES: { label: string; icon: IconName; target: ScreenTarget }[] = [
  { label: 'Community services', icon: 'hand-heart-outline', target: ['Services'] },
  { label: 'Grounds', icon: 'soccer-field', target: ['Grounds'] },
  { label: 'Library', icon: 'bookshelf', target: ['Library'] },
  { label: 'Offers', icon: 'tag-outline', target: ['Offers'] },
  { label: 'Report an issue', icon: 'map-marker-alert-outline', target: ['NewReport'] },
  { label: 'My reports', icon: 'clipboard-text-clock-outline', target: ['MyReports'] },
  { label: 'Cleanup bookings', icon: 'truck-outline', target: ['MyBookings'] },
  { label: 'Contact council', icon: 'phone-outline', target: ['Contact'] },
];

export function MoreScreen() {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const profile = useProfile();
  return (
    <Screen title="More" width="wide">
      <Grid columns={isPhone ? 2 : 4}>
        {TILES.map(({ label, icon, target }) => (
          <IconTile key={label} label={label} icon={icon} onPress={() => navigateTo(...target)} />
        ))}
      </Grid>
      <Card gap="sm">
        {profile ? (
          <ListRow
            icon="account-outline"
            title="Account"
            subtitle={profile.email}
            onPress={() => navigateTo('Account')}
          />
        ) : (
          <ListRow
            icon="login"
            title="Sign in"
            subtitle="With your email. No password needed."
            onPress={() => navigateTo('SignIn')}
          />
        )}
        {profile?.role === 'staff' && (
          <>
            <Divider />
            <ListRow
              icon="shield-account-outline"
              title="Staff area"
              subtitle="Reports, cleanups and listings."
              onPress={() => navigateTo('Staff')}
            />
          </>
        )}
        <Divider />
        <ListRow
          icon="information-outline"
          title="About and privacy"
          subtitle="What is stored about you."
          onPress={() => navigateTo('About')}
        />
      </Card>
    </Screen>
  );
}
