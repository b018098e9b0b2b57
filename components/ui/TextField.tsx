import { Input, InputField } from '@gluestack-ui/themed';
import {
  type ComponentPropsWithoutRef,
  type FunctionComponent,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import {
  type BlurEvent,
  type FocusEvent,
  type TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { RADII } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

import { FieldError } from './FieldError';
import { getTextStyle } from './getTextStyle';
import { Text } from './Text';
import { useTheme } from './useTheme';

// gluestack forwards the ref to the TextInput, but declares it with the type of the props.
const TextInputField: FunctionComponent<ComponentPropsWithoutRef<typeof InputField>> = InputField;

// On iOS, `value` and `maxLength` interrupt Japanese and Korean composition.
type UncontrolledInputProps = Omit<TextInputProps, 'value' | 'maxLength' | 'style' | 'className'>;

export interface TextFieldProps extends UncontrolledInputProps {
  label: string;
  isLabelVisible?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `inline` has no frame and aligns to the end, for a field inside a `ListRow`. */
  variant?: 'outlined' | 'inline';
  ref?: Ref<TextInput>;
}

/** Uncontrolled: pass `defaultValue`, and a new `key` to reset it. */
export function TextField({
  label,
  isLabelVisible = false,
  error,
  leading,
  trailing,
  variant = 'outlined',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { language } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const isInline = variant === 'inline';
  const isInvalid = error !== undefined;
  // Without the line height, which moves the text of an iOS input off centre.
  const { fontFamily, fontSize } = getTextStyle(language, isInline ? 'body' : 'input');
  const borderWidth = isFocused || isInvalid ? 2 : 1;
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const frameStyle = {
    borderWidth,
    borderRadius: RADII.input,
    borderColor: isInvalid ? colors.danger : validBorderColor,
    backgroundColor: colors.surface,
    // The padding offsets the border, so that the text does not move on focus.
    paddingVertical: 2 - borderWidth,
    paddingLeft: 16 - borderWidth,
    paddingRight: (trailing ? 4 : 16) - borderWidth,
  };

  return (
    <View className="gap-2">
      {isLabelVisible && (
        <Text variant="label" tone="emphasis">
          {label}
        </Text>
      )}
      <Input
        isInvalid={isInvalid}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          ...(!isInline && frameStyle),
        }}
      >
        {leading}
        <TextInputField
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionColor={colors.chartMuted}
          onFocus={(event: FocusEvent) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event: BlurEvent) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? 76 : 46,
            paddingHorizontal: 0,
            paddingVertical: 10,
            outlineWidth: 0,
            outlineStyle: 'solid',
            color: colors.textPrimary,
            fontFamily,
            fontSize,
            textAlign: isInline ? 'right' : 'left',
            verticalAlign: inputProps.multiline ? 'top' : 'middle',
          }}
          {...inputProps}
        />
        {trailing}
      </Input>
      {isInvalid && <FieldError message={error} />}
    </View>
  );
}
