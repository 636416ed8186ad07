import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { formatDate } from '@fingerpost/domain/time/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { Touchable } from '@/components/base/Touchable';
import { useNavigate } from '@/hooks/useNavigate';
import { ConfirmAllButton } from './ConfirmAllButton';
import { LoadSummary } from './LoadSummary';
import { MoveCollectionDialog } from './MoveCollectionDialog';

/** A date's load, with the actions that apply to all of its bookings. */
export function CollectionDayCard({ load }: { load: CollectionLoad }) {
  const { navigateTo } = useNavigate();
  const [isMoving, setIsMoving] = useState(false);
  const { id } = load;
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Touchable
          accessibilityHint="Shows this date’s bookings"
          onPress={() => navigateTo('StaffBookings', { collection_date_id: id })}
          style={styles.summary}
        >
          <LoadSummary load={load} />
        </Touchable>
        <IconButton
          label={`Edit ${formatDate(load.date)}`}
          icon="pencil-outline"
          onPress={() => navigateTo('StaffRecord', { list: 'collection-dates', id })}
        />
      </Row>
      {load.booked > 0 && (
        <Row wrap>
          <ConfirmAllButton collectionDateId={id} requestedCount={load.requested_count} />
          <Button
            label="Run sheet"
            variant="secondary"
            size="small"
            onPress={() => navigateTo('StaffRunSheet', { id })}
          />
          {load.open_count > 0 && (
            <Button label="Move all" variant="secondary" size="small" onPress={() => setIsMoving(true)} />
          )}
        </Row>
      )}
      {isMoving && <MoveCollectionDialog source={load} onClose={() => setIsMoving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, summary: { flex: 1 } });
