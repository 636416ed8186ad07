import { formatCount } from '@fingerpost/domain/text';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';
import { ChoiceGroup } from '../../form/ChoiceGroup';
import { ChoiceCard } from './ChoiceCard';
import { useBookingField } from './useBookingField';

const VOLUMES = [
  { volume: 1, example: 'A box trailer, or a fridge and a chair' },
  { volume: 2, example: 'A full ute, or a sofa and a mattress' },
  { volume: 3, example: 'A small van, or a bedroom’s furniture' },
];

/** Draws a pile with one box for each cubic meter. */
function BoxPile({ boxCount }: { boxCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.pile}>
      {Array.from({ length: boxCount }, (_, index) => (
        <View key={index} style={styles.box}>
          <View style={styles.tape} />
        </View>
      ))}
    </View>
  );
}

export function VolumeChoices() {
  const { ref, value, onChange, error } = useBookingField('volume_m3');
  return (
    <ChoiceGroup label="Estimated volume" error={error} gap="sm">
      {VOLUMES.map(({ volume, example }, index) => (
        <ChoiceCard
          key={volume}
          ref={index === 0 ? ref : undefined}
          title={formatCount(volume, 'cubic metre')}
          description={example}
          picture={<BoxPile boxCount={volume} />}
          isSelected={volume === value}
          onSelect={() => onChange(volume)}
        />
      ))}
    </ChoiceGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pile: {
    width: 56,
    height: 56,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  box: { width: 18, height: 17, alignItems: 'center', borderRadius: 3, backgroundColor: colors.action },
  tape: { width: 4, height: 7, backgroundColor: colors.panel },
}));
