import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { formatDate } from '@fingerpost/domain/time/format';
import { useState } from 'react';
import { useNavigate } from '@/hooks/useNavigate';
import { Button, IconButton } from '../../../base/Button';
import { Card } from '../../../base/Card';
import { Row } from '../../../base/Layout';
import { ConfirmAllButton } from './ConfirmAllButton';
import { LoadSummary } from './LoadSummary';
import { MoveCollectionDialog } from './MoveCollectionDialog';

/** A date's load, with the actions that apply to all of its bookings. */
export function CollectionDayCard({ load }: { load: CollectionLoad }) {
  const { navigateTo } = useNavigate();
  const [isMoving, setIsMoving] = useState(false);
  const { id } = load;
  return (
    <Card>
      <LoadSummary
        load={load}
        trailing={
          <IconButton
            label={`Edit ${formatDate(load.date)}`}
            icon="pencil-outline"
            onPress={() => navigateTo('StaffRecord', { list: 'collection-dates', id })}
          />
        }
      />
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
