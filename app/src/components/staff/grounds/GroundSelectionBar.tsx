import type { GroundStatus } from '@fingerpost/domain/records/grounds';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { GROUND_STATUS_BADGES } from '@/components/grounds/groundStatusBadges';

interface GroundSelectionBarProps {
  /** With none selected, the buttons apply to every ground. */
  selectedCount: number;
  onChooseStatus(status: GroundStatus): void;
}

export function GroundSelectionBar({ selectedCount, onChooseStatus }: GroundSelectionBarProps) {
  const target = selectedCount === 0 ? 'all' : `${selectedCount} ticked`;
  return (
    <Row wrap>
      <Button
        label={`Close ${target}`}
        icon={GROUND_STATUS_BADGES.closed.icon}
        variant="danger"
        size="small"
        style={styles.button}
        onPress={() => onChooseStatus('closed')}
      />
      <Button
        label={`Open ${target}`}
        icon={GROUND_STATUS_BADGES.open.icon}
        variant="secondary"
        size="small"
        style={styles.button}
        onPress={() => onChooseStatus('open')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: 320 } });
