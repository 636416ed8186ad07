import type { Coordinates } from '@fingerpost/domain/records/common';
import { addOffset, describePosition, type Place, sortByDistance } from '@fingerpost/domain/rules/geography';
import { type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMapAvailable } from '@/device/mapAvailability';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type LocationProblem, useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useVillage } from '@/hooks/useVillage';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { IconText } from '../base/IconText';
import { Row } from '../base/Layout';
import { ChoiceGroup } from '../form/ChoiceGroup';
import { OptionDialog } from '../form/OptionDialog';
import { PinArrows } from './PinArrows';
import { usePlaces } from './usePlaces';
import { type MapPin, VillageMap } from './VillageMap';

interface PinPickerProps {
  /** Null until the person moves or confirms the pin, which meanwhile shows at the village center. */
  value: Coordinates | null;
  onChange(value: Coordinates): void;
  error?: string;
  /** The row below the error, which a form focuses when the pin is refused. */
  ref?: Ref<View>;
}

function describePin(position: Coordinates | null, landmarks: Place[]): string {
  const landmark = position && sortByDistance(landmarks, position)[0];
  if (landmark) return `Pin placed ${describePosition(position, landmark)}.`;
  return isMapAvailable()
    ? 'Not placed yet. Tap the map, or use the arrows.'
    : 'Not placed yet. The arrows start from the village centre.';
}

export function PinPicker({ value, onChange, error, ref }: PinPickerProps) {
  const villageCenter = useVillage().centre;
  const places = usePlaces();
  const { lat, lng } = value ?? villageCenter;
  const [initialCenter] = useState({ lat, lng });
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const { isLocating, requestLocation, cancelRequest } = useCurrentLocation({
    onFound: placePin,
    onProblem: setProblem,
  });
  const pin: MapPin = { id: 'pin', name: 'Your pin', lat, lng, tone: value ? 'success' : 'neutral' };

  const statusText = describePin(value, [...places, { ...villageCenter, name: 'the village centre' }]);
  useAnnouncement(statusText);

  function locateDevice(): void {
    setProblem(null);
    requestLocation();
  }

  function placePin(position: Coordinates): void {
    cancelRequest();
    // Six decimal places are about 10 cm.
    onChange({ lat: Number(position.lat.toFixed(6)), lng: Number(position.lng.toFixed(6)) });
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <ChoiceGroup role="group" label="Location" error={error} gap="sm">
      <Row ref={ref} wrap tabIndex={-1}>
        <Button
          {...buttonProps}
          label="Use my location"
          icon="crosshairs-gps"
          isBusy={isLocating}
          onPress={locateDevice}
        />
        <Button {...buttonProps} label="Choose a place" onPress={() => setIsChoosingPlace(true)} />
      </Row>
      {problem && (
        <Callout role="alert" tone="warning" message={`${problem.message} You can place the pin by hand.`}>
          {problem.action && <Button {...buttonProps} {...problem.action} />}
        </Callout>
      )}
      <VillageMap
        label="Map for placing the pin"
        pins={[pin]}
        selectedPinId={pin.id}
        centre={initialCenter}
        onPressMap={placePin}
        onDragPin={placePin}
        style={styles.map}
      />
      <View aria-live="polite">
        <IconText
          icon={value ? 'check-circle' : 'map-marker-question-outline'}
          color={value ? 'success' : 'mutedText'}
          text={statusText}
        />
      </View>
      <PinArrows onMove={(offset) => placePin(addOffset(pin, offset))} />
      {!value && (
        <Button {...buttonProps} label="Confirm this spot" icon="check" onPress={() => placePin(pin)} />
      )}
      {isChoosingPlace && (
        <OptionDialog
          title="Choose a place"
          options={places.map((place) => ({
            value: place,
            label: place.name,
            description: place.description,
          }))}
          onSelect={placePin}
          onClose={() => setIsChoosingPlace(false)}
        />
      )}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  map: { height: 260 },
});
