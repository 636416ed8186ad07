import { View } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, radius, spacing, useTheme } from '@/styles';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { NAMED_PIN_SIZE } from './clusters';
import { MapMarker } from './MapMarker';
import type { MapMarkerProps, MapPin } from './mapTypes';

interface PinMarkerProps extends Pick<MapMarkerProps, 'isSelected' | 'onPress' | 'onDragEnd'> {
  pin: MapPin;
  isNameShown: boolean;
}

export function PinMarker({ pin, isNameShown, ...markerProps }: PinMarkerProps) {
  const styles = useStyles();
  const { name, label, tone = 'success', icon = label ? undefined : 'circle-medium' } = pin;
  const { solid, tint, text } = useTheme().colors.tones[tone];
  const { isSelected } = markerProps;
  const contentColor = isSelected ? 'surface' : tone;
  const outlineColor = isSelected ? text : solid;
  return (
    <MapMarker
      {...markerProps}
      position={pin}
      contentKey={[name, label, icon, outlineColor].join()}
      accessibleName={label ? `${name}: ${label}` : name}
    >
      <View style={styles.pin}>
        {isNameShown && (
          <Text variant="smallLabel" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
            {name}
          </Text>
        )}
        <View style={[styles.head, { borderColor: outlineColor, backgroundColor: isSelected ? text : tint }]}>
          {icon && <Icon name={icon} size={18} color={contentColor} />}
          {!!label && (
            <Text variant="label" color={contentColor} maxFontSizeMultiplier={1}>
              {label}
            </Text>
          )}
        </View>
        <View style={[styles.pointer, { borderTopColor: outlineColor }]} />
      </View>
    </MapMarker>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: { minWidth: MIN_TARGET_SIZE, maxWidth: NAMED_PIN_SIZE.width, alignItems: 'center' },
  name: {
    marginBottom: 2,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.frostedSurface,
  },
  head: {
    minWidth: 38,
    height: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  pointer: {
    marginTop: -1,
    borderTopWidth: 8,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
}));
