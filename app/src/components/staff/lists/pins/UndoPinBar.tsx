import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';

export function UndoPinBar({ businessName, onUndo }: { businessName: string; onUndo(): void }) {
  return (
    <Card padding="sm">
      <Row role="status">
        <Icon name="check-circle" color="success" />
        <Text variant="label" color="success" fill numberOfLines={2}>
          Pinned {businessName}
        </Text>
        <Button label="Undo" icon="undo" variant="secondary" size="small" onPress={onUndo} />
      </Row>
    </Card>
  );
}
