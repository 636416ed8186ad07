import type { CarPark, ParkingSource } from '@fingerpost/domain/records/parking';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { CarParkCount } from '@/components/parking/CarParkCount';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { CountDialog } from './CountDialog';
import { FeedIdField } from './FeedIdField';

interface CarParkControlsProps {
  carPark: CarPark;
  unmatchedSources: ParkingSource[];
}

export function CarParkControls({ carPark, unmatchedSources }: CarParkControlsProps) {
  const { id, name, closed, feed_closed } = carPark;
  const [isCounting, setIsCounting] = useState(false);
  const update = useRouteMutation(getStaffListRoutes('car-parks').update, { onError: showErrorToast });
  const closureVerb = closed ? 'Reopen' : 'Close';

  function saveChange(body: Partial<CarPark>, confirmation: string): void {
    update.mutate({ id, body }, { onSuccess: () => showToast(confirmation) });
  }

  return (
    <Card testID="car-park" title={name} gap="sm" style={styles.grow}>
      <Stack gap="xs" style={styles.grow}>
        <CarParkCount carPark={carPark} />
        {closed && <Text variant="caption">It stays closed until staff reopen it.</Text>}
        {feed_closed && <Text variant="caption">Its counter or feed says that it is closed.</Text>}
      </Stack>
      <FeedIdField
        value={carPark.external_id}
        unmatchedSources={unmatchedSources}
        onChange={(external_id) => saveChange({ external_id }, `Feed ID saved for ${name}.`)}
      />
      <Row wrap>
        <Button
          label="Enter a count"
          accessibleName={`Enter a count for ${name}`}
          icon="pencil-outline"
          variant="secondary"
          size="small"
          onPress={() => setIsCounting(true)}
          style={styles.grow}
        />
        <Button
          label={closureVerb}
          accessibleName={`${closureVerb} ${name}`}
          icon={closed ? 'boom-gate-up-outline' : 'boom-gate-outline'}
          variant={closed ? 'primary' : 'danger'}
          size="small"
          isBusy={update.isPending}
          onPress={() => saveChange({ closed: !closed }, `${name} is ${closed ? 'reopened' : 'closed'}.`)}
          style={styles.grow}
        />
      </Row>
      {isCounting && <CountDialog carPark={carPark} onClose={() => setIsCounting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
