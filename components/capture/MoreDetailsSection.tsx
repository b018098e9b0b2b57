import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { isNoteInline } from '@/domain/capture/formSections';
import { DISPOSAL_METHODS, EXHIBIT_KINDS } from '@/domain/exhibits/exhibit';

import { useExhibitForm } from './ExhibitFormContext';
import { NoteField } from './NoteField';
import { OptionalSection } from './OptionalSection';

export function MoreDetailsSection(): ReactNode {
  const { t } = useTranslation();
  const { draft, setField } = useExhibitForm();
  return (
    <OptionalSection section="moreDetails" icon={NotebookPen}>
      {!isNoteInline(draft) && <NoteField />}
      <ChipGroup label={t('fields.disposalMethod')} isBalanced>
        {DISPOSAL_METHODS.map((method) => (
          <Chip
            key={method}
            label={t(`disposalMethods.${method}`)}
            isSelected={draft.disposalMethod === method}
            isStretched
            onPress={() =>
              setField('disposalMethod', draft.disposalMethod === method ? null : method)
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup label={t('fields.kind')} isBalanced>
        {EXHIBIT_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`kinds.${kind}`)}
            isSelected={draft.kind === kind}
            isStretched
            onPress={() => setField('kind', kind)}
          />
        ))}
      </ChipGroup>
    </OptionalSection>
  );
}
