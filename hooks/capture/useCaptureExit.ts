import { useNavigation } from '@react-navigation/native';

import type { RootScreenProps, RootStackParamList } from '@/lib/routes';

// A share can open Capture over these, and removing them would lose work in progress.
const TASK_ROUTE_NAMES: readonly (keyof RootStackParamList)[] = [
  'EditExhibit',
  'AdjustPedestal',
  'RecoveryCode',
  'RestoreMuseum',
  'ExportMuseum',
  'ImportMuseum',
];

interface CaptureExit {
  closeCapture: () => void;
  /** Returns to an interrupted task instead, if there is one. */
  showGalleryYear: (year: number) => void;
}

export function useCaptureExit(): CaptureExit {
  const navigation = useNavigation<RootScreenProps<'Capture'>['navigation']>();
  return {
    closeCapture() {
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.replace('Tabs');
    },
    showGalleryYear(year) {
      const { routes } = navigation.getState();
      if (routes.some((route) => TASK_ROUTE_NAMES.includes(route.name))) navigation.goBack();
      else navigation.popTo('Tabs', { screen: 'Gallery', params: { year } });
    },
  };
}
