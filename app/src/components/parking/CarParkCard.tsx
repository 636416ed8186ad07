import type { CarPark, ParkingPattern } from '@fingerpost/domain/records/parking';
import { isCarParkClosed } from '@fingerpost/domain/rules/parking';
import { getHourOfDay } from '@fingerpost/domain/rules/parking-patterns';
import { getIsoWeekday, getToday } from '@fingerpost/domain/time/calendar';
import { useVillageTime } from '@/hooks/useVillage';
import { Card, Divider } from '../base/Card';
import { IconText } from '../base/IconText';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { CarParkCount } from './CarParkCount';
import { UsualSpacesChart } from './UsualSpacesChart';

interface CarParkCardProps {
  carPark: CarPark;
  isLive: boolean;
  pattern: ParkingPattern | undefined;
  distanceLabel: string | undefined;
  isSelected: boolean;
}

export function CarParkCard({ carPark, isLive, pattern, distanceLabel, isSelected }: CarParkCardProps) {
  const time = useVillageTime();
  const today = getToday(time);
  return (
    <Card testID="car-park" gap="sm" isSelected={isSelected}>
      <Stack gap="none">
        <Row wrap justify="space-between">
          <Text variant="subheading" headingLevel={3}>
            {carPark.name}
          </Text>
          {!!distanceLabel && <IconText icon="near-me" text={distanceLabel} color="accentText" />}
        </Row>
        {!!carPark.note && <Text variant="caption">{carPark.note}</Text>}
      </Stack>
      <CarParkCount carPark={carPark} isLive={isLive} />
      {/* A cached pattern may be another weekday's. */}
      {pattern?.weekday === getIsoWeekday(today) && !isCarParkClosed(carPark) && (
        <>
          <Divider />
          <UsualSpacesChart
            freeSpacesByHour={pattern.free_spaces_by_hour}
            today={today}
            currentHour={getHourOfDay(time.now, time.timeZone)}
          />
        </>
      )}
    </Card>
  );
}
