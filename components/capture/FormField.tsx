import { type PropsWithChildren, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import type { DraftField } from '@/domain/capture/draft';

import { useExhibitForm } from './ExhibitFormContext';

interface FormFieldProps extends PropsWithChildren {
  field: DraftField;
  inputRef?: RefObject<TextInput | null>;
  /** For a control that shows the error itself. */
  isErrorHidden?: boolean;
}

/** Shows a field's error, and scrolls to the field and focuses it when it blocks a save. */
export function FormField({ field, inputRef, isErrorHidden, children }: FormFieldProps): ReactNode {
  const { getError, fieldToReveal, revealView } = useExhibitForm();
  const viewRef = useRef<View>(null);
  const error = isErrorHidden ? undefined : getError(field);

  useEffect(() => {
    if (fieldToReveal !== field || !viewRef.current) return;
    revealView(viewRef.current);
    if (inputRef) inputRef.current?.focus();
    else Keyboard.dismiss();
  }, [field, fieldToReveal, inputRef, revealView]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
      {error !== undefined && (
        <View className="pb-2 pt-1">
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
