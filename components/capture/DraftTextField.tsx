import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { useExhibitForm } from './ExhibitFormContext';
import { FormField } from './FormField';

interface DraftTextFieldProps extends TextFieldProps {
  field: 'name' | 'title' | 'reasonText';
}

export function DraftTextField({
  field,
  defaultValue,
  ...textFieldProps
}: DraftTextFieldProps): ReactNode {
  const { draft, getError, setField } = useExhibitForm();
  const inputRef = useRef<TextInput>(null);
  // React Native writes a changed `defaultValue` to the input, which would end a composition.
  const [initialText] = useState(defaultValue ?? draft[field]);

  return (
    <FormField field={field} inputRef={inputRef} isErrorHidden>
      <TextField
        ref={inputRef}
        defaultValue={initialText}
        error={getError(field)}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => setField(field, text)}
        {...textFieldProps}
      />
    </FormField>
  );
}
