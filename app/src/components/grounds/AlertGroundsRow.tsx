import type { Ground } from '@fingerpost/domain/records/grounds';
import { formatList } from '@fingerpost/domain/text';
import { useState } from 'react';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';
import { AlertGroundsDialog } from './AlertGroundsDialog';

export function AlertGroundsRow({ grounds, chosenIds }: { grounds: Ground[]; chosenIds: string[] | null }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const chosenGrounds = grounds.filter(({ id }) => chosenIds?.includes(id));
  const chosenNames = formatList(chosenGrounds.map(({ name }) => name)) || 'none of the current grounds';
  return (
    <Row>
      <Text variant="caption" fill>
        For {chosenIds ? chosenNames : 'all grounds'}
      </Text>
      <Button
        label="Choose"
        accessibleName="Choose grounds"
        variant="tinted"
        size="small"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AlertGroundsDialog
          grounds={grounds}
          initialIds={chosenIds && chosenGrounds.map(({ id }) => id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}
