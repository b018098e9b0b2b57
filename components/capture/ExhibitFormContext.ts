import { createContext } from 'react';
import type { View } from 'react-native';

import type { DraftField } from '@/domain/capture/draft';
import type { FormSection } from '@/domain/capture/formSections';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { DraftForm } from '@/hooks/capture/useDraftForm';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface SectionState {
  /** Starts expanded and in view. */
  initialSection?: FormSection;
  expandedSections: Record<FormSection, boolean>;
  setSectionExpanded: (section: FormSection, isExpanded: boolean) => void;
}

interface ExhibitFormState extends DraftForm, SectionState {
  /** Undefined in Capture. */
  savedExhibit?: Exhibit;
  /** The field that blocked a save, until it has passed its view to `revealView`. */
  fieldToReveal: DraftField | null;
  revealView: (view: View) => void;
}

export const ExhibitFormContext = createContext<ExhibitFormState | null>(null);

export function useExhibitForm(): ExhibitFormState {
  return useRequiredContext(ExhibitFormContext, 'ExhibitFormContext');
}
