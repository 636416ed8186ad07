import { StyleSheet, View } from 'react-native';
import { type ColorName, createStyleCache, getTextStyle, type TextVariant, typography } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** One fact, such as a time or an address, with its icon aligned to the first line. */
export function IconText({ icon, text, variant = 'caption', color }: IconTextProps) {
  return (
    <Row align="flex-start" gap={variant === 'body' ? 'sm' : 'xs'} style={styles.row}>
      <View style={getFirstLineStyle(variant)}>
        <Icon name={icon} size={typography[variant].fontSize + 2} color={color} />
      </View>
      <Text variant={variant} color={color}>
        {text}
      </Text>
    </Row>
  );
}

const getFirstLineStyle = createStyleCache((variant: TextVariant) => ({
  height: getTextStyle(variant).lineHeight,
  justifyContent: 'center',
}));

const styles = StyleSheet.create({ row: { maxWidth: '100%' } });
