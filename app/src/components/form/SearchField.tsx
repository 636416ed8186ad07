import { type TextInputProps, View } from 'react-native';
import { recordTyping } from '@/lib/typingPause';
import { createStyles, getTextStyle, MIN_TARGET_SIZE, radius, useTheme } from '@/styles';
import { IconButton } from '../base/Button';
import { Deferred } from '../base/Deferred';
import { Icon } from '../base/Icon';
import { FIXED_BAR_MAX_FONT_SCALE } from '../base/Text';
import { useControlStyles } from './Field';
import { SearchInput } from './SearchInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

function ClearButton({ onChangeText }: Pick<SearchFieldProps, 'onChangeText'>) {
  const styles = useStyles();
  // It appears with the first character, whose results need not wait for it.
  return (
    <Deferred>
      <IconButton
        label="Clear search"
        icon="close"
        variant="quiet"
        onPress={() => onChangeText('')}
        style={styles.clearButton}
      />
    </Deferred>
  );
}

export function SearchField({ label, onChangeText, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <SearchInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholderText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        maxLength={200}
        {...inputProps}
        onFocus={recordTyping}
        onChange={recordTyping}
        onChangeText={onChangeText}
        style={[controlStyles.box, controlStyles.text, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" size={22} />
      </View>
      {inputProps.value !== '' && <ClearButton onChangeText={onChangeText} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { justifyContent: 'center' },
  input: {
    paddingHorizontal: MIN_TARGET_SIZE,
    borderRadius: radius.card,
    fontSize: getTextStyle('body', FIXED_BAR_MAX_FONT_SCALE).fontSize,
  },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
}));
