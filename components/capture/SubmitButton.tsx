import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { SubmitScope } from '@/hooks/capture/useDraftForm';

import { useExhibitForm } from './ExhibitFormContext';

interface SubmitButtonProps {
  scope?: SubmitScope;
  isDisabled: boolean;
}

export function SubmitButton({ scope = 'form', isDisabled }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { submitDraft } = useExhibitForm();
  return (
    <Button
      label={scope === 'form' ? t('common:actions.save') : t('queue.saveRest')}
      variant={scope === 'form' ? 'filled' : 'plain'}
      isDisabled={isDisabled}
      onPress={() => submitDraft(scope)}
    />
  );
}
