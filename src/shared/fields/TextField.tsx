import type { ReactElement, ReactNode } from 'react';
import { useContext, useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/theme';
import { FONTS, TYPOGRAPHY } from '../theme/typography';
import { FieldFrame, useFieldBoxStyles } from './FieldFrame';
import { FocusOrderContext } from './focusOrder';

type Props = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus' | 'autoCapitalize' | 'keyboardType'
> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  hidesLabel?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  /** Holds `error` back until the field loses focus. */
  defersError?: boolean;
  /** Draws the red border without a message, when one is shown elsewhere. */
  isInvalid?: boolean;
  /** Shown inside the box, after the text. */
  accessory?: ReactNode;
  /** Replaces moving to the next field. */
  onSubmit?: () => void;
  onFocus?: () => void;
};

/** Longer numbers use a smaller font, so that a half-width field shows them. */
const MAX_FULL_SIZE_NUMBER_LENGTH = 5;

export function TextField({
  label,
  hidesLabel = false,
  value,
  error,
  defersError = false,
  isInvalid = false,
  accessory,
  onSubmit,
  onFocus,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, colorScheme } = useTheme();
  const focusOrder = useContext(FocusOrderContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(
    () =>
      inputRef.current
        ? focusOrder?.registerInput(inputRef.current)
        : undefined,
    [focusOrder],
  );

  function focusNextInput(): void {
    if (inputRef.current) {
      focusOrder?.focusNextInput(inputRef.current);
    }
  }

  const visibleError = defersError && isFocused ? undefined : error;
  const isNumeric = inputProps.keyboardType !== undefined;
  const isLongNumber = isNumeric && value.length > MAX_FULL_SIZE_NUMBER_LENGTH;
  const returnKeyProps: TextInputProps = {
    returnKeyType: onSubmit || !focusOrder ? 'done' : 'next',
    submitBehavior: focusOrder ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => (onSubmit ?? focusNextInput)(),
  };

  return (
    <FieldFrame label={hidesLabel ? undefined : label} error={visibleError}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          (isInvalid || visibleError !== undefined) && boxStyles.invalid,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          autoComplete="off"
          autoCorrect={inputProps.multiline === true}
          selectTextOnFocus={isNumeric}
          disableFullscreenUI
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={1.6}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          {...(!inputProps.multiline && returnKeyProps)}
          {...inputProps}
          style={[
            styles.input,
            isNumeric && value !== '' ? TYPOGRAPHY.input : styles.text,
            isLongNumber && styles.longNumber,
            accessory ? styles.beforeAccessory : null,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    color: colors.text,
    // The box around the input draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  text: { fontFamily: FONTS.medium, fontSize: 16 },
  longNumber: { fontSize: 17 },
  beforeAccessory: { paddingRight: 0 },
  multiline: {
    minHeight: 76,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
