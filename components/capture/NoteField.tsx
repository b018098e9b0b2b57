import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNoteInline } from '@/domain/capture/formSections';

import { DraftTextField } from './DraftTextField';
import { useExhibitForm } from './ExhibitFormContext';

export function NoteField(): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const isInline = isNoteInline(useExhibitForm().draft);
  return (
    <DraftTextField
      field="reasonText"
      label={t('common:fields.note')}
      isLabelVisible={!isInline}
      multiline={!isInline}
      placeholder={t(isInline ? 'otherPlaceholder' : 'notePlaceholder')}
    />
  );
}
