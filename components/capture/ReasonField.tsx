import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { isNoteInline } from '@/domain/capture/formSections';
import { REASON_CODES } from '@/domain/exhibits/exhibit';

import { useExhibitForm } from './ExhibitFormContext';
import { FormField } from './FormField';
import { NoteField } from './NoteField';

export function ReasonField(): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { draft, setField } = useExhibitForm();
  return (
    <View className="gap-2">
      <FormField field="reasonCode">
        <ChipGroup label={t('reasonQuestion')}>
          {REASON_CODES.map((reasonCode) => (
            <Chip
              key={reasonCode}
              label={t(`common:reasons.${reasonCode}`)}
              isSelected={draft.reasonCode === reasonCode}
              isStretched
              onPress={() => setField('reasonCode', reasonCode)}
            />
          ))}
        </ChipGroup>
      </FormField>
      {isNoteInline(draft) && <NoteField />}
    </View>
  );
}
