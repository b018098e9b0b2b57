import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'defaultValue' | 'autoFocus'
> {
  onChangeText: (text: string) => void;
}

export function SearchField({ onChangeText, ...fieldProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(Boolean(fieldProps.defaultValue));

  function changeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    changeText('');
  }

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} tone="emphasis" />}
      trailing={
        hasText && (
          <IconButton
            icon={CircleX}
            variant="subtle"
            label={t('actions.clear')}
            onPress={clearText}
          />
        )
      }
      onChangeText={changeText}
      {...fieldProps}
    />
  );
}
