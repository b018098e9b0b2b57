import { type ReactNode, useState } from 'react';

import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { QueryView } from '@/components/ui/QueryView';
import type { FormSection } from '@/domain/capture/formSections';
import { useSettings } from '@/hooks/useSettings';

import { ExhibitFormBody, type ExhibitFormBodyProps } from './ExhibitFormBody';

interface ExhibitFormProps extends Omit<ExhibitFormBodyProps, 'displayCurrency' | 'sectionState'> {
  /** A new value loads `initialDraft` into new inputs, which ends any composition in the old ones. */
  revision?: number;
  isPriceInitiallyExpanded?: boolean;
}

/** The form of Capture and Edit. The keyboard's space and the open sections outlast a `revision`. */
export function ExhibitForm({
  revision,
  isPriceInitiallyExpanded = false,
  ...bodyProps
}: ExhibitFormProps): ReactNode {
  const settingsQuery = useSettings();
  const [expandedSections, setExpandedSections] = useState({
    priceAndDates: isPriceInitiallyExpanded,
    moreDetails: false,
  });

  function setSectionExpanded(section: FormSection, isExpanded: boolean): void {
    setExpandedSections((previous) => ({ ...previous, [section]: isExpanded }));
  }

  return (
    <KeyboardAvoidingBody>
      <QueryView query={settingsQuery}>
        {({ displayCurrency }) => (
          <ExhibitFormBody
            key={revision}
            displayCurrency={displayCurrency}
            sectionState={{ expandedSections, setSectionExpanded }}
            {...bodyProps}
          />
        )}
      </QueryView>
    </KeyboardAvoidingBody>
  );
}
