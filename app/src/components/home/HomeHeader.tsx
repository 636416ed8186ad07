import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { View } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillage, useVillageTime } from '@/hooks/useVillage';
import { createStyles, radius, spacing } from '@/styles';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { HeaderButton } from '../screen/HeaderButton';
import { Skyline } from './Skyline';

/** How far the content below overlaps the header. */
export const HEADER_OVERLAP = 44;

export function HomeHeader() {
  const styles = useStyles();
  const village = useVillage();
  const today = getToday(useVillageTime());
  const { navigateTo } = useNavigate();

  return (
    <View style={styles.header}>
      <Skyline />
      <Row align="flex-start">
        <Stack fill gap="none">
          <Text variant="eyebrow" color="paleGreen">
            {formatDate(today)}
          </Text>
          <Text variant="display" color="white" headingLevel={1}>
            {village.name}
          </Text>
          <Text variant="caption" color="paleGreen">
            Your guide from {village.council_name}
          </Text>
        </Stack>
        <HeaderButton
          label={`Search ${village.name}`}
          icon="magnify"
          variant="secondary"
          onPress={() => navigateTo('Search')}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    padding: spacing.md + spacing.xs,
    paddingBottom: 140,
    borderRadius: radius.bar,
    backgroundColor: colors.deepGreen,
    overflow: 'hidden',
  },
}));
