import { type ReactNode, useState } from 'react';

import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { QueryView } from '@/components/ui/QueryView';
import type { FormSection } from '@/domain/capture/formSections';
import { useRepeatedTapCheck } from '@/hooks/useRepeatedTapCheck';
import { useSettings } from '@/hooks/useSettings';

import { ExhibitFormBody, type ExhibitFormBodyProps } from './ExhibitFormBody';

interface ExhibitFormProps extends Omit<
  ExhibitFormBodyProps,
  'displayCurrency' | 'sectionState' | 'isRepeatedTap'
> {
  /** A new value loads `initialDraft` into new inputs, which ends any composition in the old ones. */
  revision?: number;
  initialSection?: FormSection;
}

/** The form of Capture and Edit. The keyboard's space and the open sections outlast a `revision`. */
export function ExhibitForm({
  revision,
  initialSection,
  ...bodyProps
}: ExhibitFormProps): ReactNode {
  const settingsQuery = useSettings();
  const isRepeatedTap = useRepeatedTapCheck();
  const [expandedSections, setExpandedSections] = useState({
    priceAndDates: initialSection === 'priceAndDates',
    moreDetails: initialSection === 'moreDetails',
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
            sectionState={{ initialSection, expandedSections, setSectionExpanded }}
            isRepeatedTap={isRepeatedTap}
            {...bodyProps}
          />
        )}
      </QueryView>
    </KeyboardAvoidingBody>
  );
}
