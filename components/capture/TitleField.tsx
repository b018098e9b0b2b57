import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { generateDraftTitle } from '@/domain/capture/draftTitle';
import { useLocale } from '@/hooks/useLocale';

import { DraftTextField } from './DraftTextField';
import { useExhibitForm } from './ExhibitFormContext';

export function TitleField(): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { titlePhrases } = useLocale();
  const { draft, resolvedDraft, savedExhibit, setField } = useExhibitForm();
  const generatedTitle = generateDraftTitle(resolvedDraft, titlePhrases, savedExhibit) ?? '';

  return (
    <View className="gap-1.5">
      <DraftTextField
        key={generatedTitle}
        field="title"
        label={t('common:fields.title')}
        isLabelVisible
        defaultValue={draft.title || generatedTitle}
        placeholder={generatedTitle}
        onChangeText={(text) => setField('title', text === generatedTitle ? '' : text)}
      />
      {resolvedDraft.editedTitle !== null && (
        <Text variant="caption" tone="textSecondary">
          {t('edit.titleHint')}
        </Text>
      )}
    </View>
  );
}
