import { View } from 'react-native';
import { type ColorName, type TextVariant, typography } from '@/styles';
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
  const { fontSize, lineHeight } = typography[variant];
  return (
    <Row align="flex-start" gap={variant === 'body' ? 'sm' : 'xs'} style={{ maxWidth: '100%' }}>
      <View style={{ height: lineHeight, justifyContent: 'center' }}>
        <Icon name={icon} size={fontSize + 2} color={color} />
      </View>
      <Text variant={variant} color={color}>
        {text}
      </Text>
    </Row>
  );
}
