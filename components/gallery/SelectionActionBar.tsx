import Feather from 'lucide-react-native/icons/feather';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Shapes from 'lucide-react-native/icons/shapes';
import Spotlight from 'lucide-react-native/icons/spotlight';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategorySheet } from '@/components/exhibit/CategorySheet';
import { ActionProgress } from '@/components/ui/ActionProgress';
import { BottomBar } from '@/components/ui/BottomBar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DISPOSAL_METHODS, REASON_CODES } from '@/domain/exhibits/exhibit';
import { getProgressFraction } from '@/lib/getProgressFraction';
import type { ExhibitSelection } from '@/hooks/gallery/useExhibitSelection';

import { OptionSheet } from './OptionSheet';
import { SelectionButton } from './SelectionButton';
import { useSelectionActions } from './useSelectionActions';

type SheetName = 'category' | 'reason' | 'disposalMethod' | 'delete';

/** Stays mounted without a selection, so that its last sheet can finish closing. */
export function SelectionActionBar({ selection }: { selection: ExhibitSelection }): ReactNode {
  const { t } = useTranslation(['common', 'gallery']);
  const { updateSelection, requestSelectionPedestals, deleteSelection, progress } =
    useSelectionActions(selection);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // A closing sheet keeps the count that it opened with.
  const [count, setCount] = useState(0);
  const subtitle = t('gallery:selection.appliesTo', { count });

  function openSheet(name: SheetName): void {
    setCount(selection.selectedIds.size);
    setSheetName(name);
  }

  function closeSheet(): void {
    setSheetName(null);
  }

  function confirmDeletion(): void {
    deleteSelection();
    closeSheet();
  }

  return (
    <>
      {progress && (
        <BottomBar>
          <ActionProgress
            label={t('gallery:selection.progress', { ...progress })}
            fraction={getProgressFraction(progress)}
          />
        </BottomBar>
      )}
      {selection.isSelecting && !progress && (
        <BottomBar>
          <View className="-mx-4 flex-row flex-wrap gap-y-2">
            <SelectionButton
              icon={Shapes}
              label={t('fields.category')}
              onPress={() => openSheet('category')}
            />
            <SelectionButton
              icon={Feather}
              label={t('fields.reason')}
              onPress={() => openSheet('reason')}
            />
            <SelectionButton
              icon={HandHeart}
              label={t('fields.disposalMethod')}
              onPress={() => openSheet('disposalMethod')}
            />
            <SelectionButton
              icon={Spotlight}
              label={t('gallery:selection.pedestal')}
              onPress={requestSelectionPedestals}
            />
            <SelectionButton
              icon={Trash}
              label={t('actions.delete')}
              isDestructive
              onPress={() => openSheet('delete')}
            />
          </View>
        </BottomBar>
      )}
      <CategorySheet
        isOpen={sheetName === 'category'}
        subtitle={subtitle}
        selectedCategory={null}
        onSelect={(editedCategory) => updateSelection({ editedCategory })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={sheetName === 'reason'}
        title={t('fields.reason')}
        subtitle={subtitle}
        values={REASON_CODES}
        getLabel={(reasonCode) => t(`reasons.${reasonCode}`)}
        onSelect={(reasonCode) => updateSelection({ reasonCode })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={sheetName === 'disposalMethod'}
        title={t('fields.disposalMethod')}
        subtitle={subtitle}
        values={[...DISPOSAL_METHODS, null]}
        getLabel={(method) =>
          method ? t(`disposalMethods.${method}`) : t('gallery:selection.noDisposalMethod')
        }
        onSelect={(disposalMethod) => updateSelection({ disposalMethod })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheetName === 'delete'}
        title={t('gallery:selection.deleteTitle', { count })}
        message={t('gallery:selection.deleteMessage', { count })}
        confirmLabel={t('gallery:selection.deleteConfirm', { count })}
        confirmIcon={Trash}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
