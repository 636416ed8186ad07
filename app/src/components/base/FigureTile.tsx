import { StyleSheet } from 'react-native';
import type { Tone } from '@/styles';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Layout';
import { Text } from './Text';

interface FigureTileProps {
  figure: string;
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress?(): void;
}

/** A large number with its label, for use in a `Grid`. */
export function FigureTile({ figure, label, icon, tone = 'success', onPress }: FigureTileProps) {
  return (
    <Card gap="none" onPress={onPress} style={styles.tile}>
      <Row wrap justify="space-between">
        <Text variant="display" color={tone}>
          {figure}
        </Text>
        <IconBadge icon={icon} tone={tone} size={36} />
      </Row>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
