import type { Offset } from '@fingerpost/domain/rules/geography';
import { useState } from 'react';
import { IconButton } from '../base/Button';
import { Row } from '../base/Layout';
import { SegmentedControl } from '../base/SegmentedControl';

const DIRECTIONS = [
  { name: 'west', icon: 'arrow-left', east: -1, north: 0 },
  { name: 'north', icon: 'arrow-up', east: 0, north: 1 },
  { name: 'south', icon: 'arrow-down', east: 0, north: -1 },
  { name: 'east', icon: 'arrow-right', east: 1, north: 0 },
] as const;

const STEP_OPTIONS = [10, 100].map((meters) => ({ value: meters, label: `${meters} m` }));

export function PinArrows({ onMove }: { onMove(offset: Offset): void }) {
  const [stepMeters, setStepMeters] = useState(10);
  return (
    <Row wrap justify="space-between">
      <Row gap="xs">
        {DIRECTIONS.map(({ name, icon, east, north }) => (
          <IconButton
            key={name}
            label={`Move pin ${name}`}
            icon={icon}
            onPress={() => onMove({ east: east * stepMeters, north: north * stepMeters })}
          />
        ))}
      </Row>
      <SegmentedControl
        label="Distance of each move"
        options={STEP_OPTIONS}
        value={stepMeters}
        onChange={setStepMeters}
      />
    </Row>
  );
}
