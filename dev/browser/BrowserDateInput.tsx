import type { ReactNode } from 'react';

import type { DateInputProps } from '@/services/datePicker';

export function BrowserDateInput(props: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      className="preview-date-input"
      aria-label={props.accessibilityLabel}
      data-testid="date-input"
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      required
      onChange={({ target }) => {
        if (target.validity.valid) props.onChange(target.value);
      }}
    />
  );
}
