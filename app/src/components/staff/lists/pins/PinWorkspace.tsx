import type { Coordinates } from '@fingerpost/domain/records/common';
import type { Business } from '@fingerpost/domain/records/guide';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { IconText } from '@/components/base/IconText';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { isMapAvailable } from '@/device/mapAvailability';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { OneClickMap } from './OneClickMap';
import { StaffPinPicker } from './StaffPinPicker';
import type { PinQueue } from './usePinQueue';

function PinPickerCard({ queue }: { queue: PinQueue }) {
  const [position, setPosition] = useState<Coordinates | null>(null);
  return (
    <Card>
      <StaffPinPicker value={position} onChange={setPosition} />
      <Button
        label="Save pin"
        disabled={!position}
        isBusy={queue.isSaving}
        onPress={() => position && queue.placePin(position)}
      />
    </Card>
  );
}

export function PinWorkspace({ queue, business }: { queue: PinQueue; business: Business }) {
  const [isOneClick, setIsOneClick] = useState(isMapAvailable);
  useAnnouncement(`${business.name}, ${business.address}`);
  return (
    <>
      <Card>
        <Row wrap>
          <Stack gap="none" role="status" aria-live="polite" style={styles.description}>
            <Text variant="eyebrow">{isOneClick ? 'Press the map to pin' : 'Place the pin for'}</Text>
            <Text variant="title" headingLevel={2}>
              {business.name}
            </Text>
            <IconText icon="map-marker-outline" variant="body" text={business.address} />
          </Stack>
          <Row wrap style={styles.actions}>
            {isMapAvailable() && (
              <Button
                label={isOneClick ? 'Place another way' : 'Use one press'}
                icon={isOneClick ? 'arrow-all' : 'gesture-tap'}
                variant="secondary"
                size="small"
                onPress={() => setIsOneClick(!isOneClick)}
              />
            )}
            {queue.pending.length > 1 && (
              <Button
                label="Skip"
                icon="skip-next"
                variant="secondary"
                size="small"
                onPress={queue.skipBusiness}
              />
            )}
          </Row>
        </Row>
      </Card>
      {isOneClick ? (
        <OneClickMap business={business} businesses={queue.query.data ?? []} onPlace={queue.placePin} />
      ) : (
        <PinPickerCard key={business.id} queue={queue} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  actions: { flexShrink: 1 },
});
