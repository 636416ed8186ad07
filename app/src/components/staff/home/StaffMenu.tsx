import { StyleSheet } from 'react-native';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { Grid } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

type MenuItem = [label: string, icon: IconName, target: ScreenTarget];

const DAILY_TASKS: MenuItem[] = [
  ['Reports', 'clipboard-text-outline', ['StaffReports']],
  ['Bookings', 'truck-outline', ['StaffBookings']],
  ['Ground status', 'weather-pouring', ['StaffGrounds']],
  ['Notices', 'bullhorn-outline', ['StaffList', { list: 'notices' }]],
  ['Parking counts', 'parking', ['StaffParking']],
  ['Overview', 'chart-bar', ['StaffOverview']],
];

const MENU_GROUPS: Record<string, MenuItem[]> = {
  'The guide': [
    ['Businesses', 'storefront-outline', ['StaffList', { list: 'businesses' }]],
    ['Offers', 'tag-outline', ['StaffList', { list: 'offers' }]],
    ['Events', 'calendar-month-outline', ['StaffList', { list: 'events' }]],
    ['Services', 'hand-heart-outline', ['StaffList', { list: 'services' }]],
    ['Council contacts', 'phone-outline', ['StaffList', { list: 'contacts' }]],
  ],
  'Places and cleanups': [
    ['Car parks', 'car-outline', ['StaffList', { list: 'car-parks' }]],
    ['Grounds', 'soccer-field', ['StaffList', { list: 'grounds' }]],
    ['Collection dates', 'calendar-check-outline', ['StaffCollectionDates']],
    ['Cleanup rules', 'sofa-outline', ['StaffCleanupOptions']],
  ],
  'The office': [
    ['Reply templates', 'message-text-outline', ['StaffList', { list: 'reply-templates' }]],
    ['Report categories', 'timer-outline', ['StaffCategories']],
    ['Staff members', 'account-multiple-outline', ['StaffMembers']],
    ['Activity log', 'history', ['StaffActivity']],
    ['Connections', 'power-plug-outline', ['StaffConnections']],
    ['Data retention', 'shield-lock-outline', ['StaffRetention']],
  ],
};

export function StaffMenu() {
  const { navigateTo } = useNavigate();
  const { isCompact, isDesk } = useBreakpoints();
  const phoneColumns = isCompact ? 2 : 3;
  return (
    <>
      <Grid columns={isDesk ? DAILY_TASKS.length : phoneColumns}>
        {DAILY_TASKS.map(([label, icon, target]) => (
          <IconTile key={label} label={label} icon={icon} onPress={() => navigateTo(...target)} />
        ))}
      </Grid>
      <Grid columns={isDesk ? 3 : 1} gap="md">
        {Object.entries(MENU_GROUPS).map(([title, items]) => (
          <Card key={title} gap="sm" style={styles.group}>
            <Text variant="eyebrow" headingLevel={2}>
              {title}
            </Text>
            {items.map(([label, icon, target]) => (
              <ListRow key={label} title={label} icon={icon} onPress={() => navigateTo(...target)} />
            ))}
          </Card>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({ group: { flexGrow: 1 } });
