import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import type { PhotoRegion } from '@/domain/pedestals/pedestal';
import {
  expandRegion,
  moveRegion,
  type RegionCorner,
  resizeRegion,
} from '@/domain/pedestals/photoRegion';
import { useLocale } from '@/hooks/useLocale';

const STEP = 1 / 16;
const BOTTOM_RIGHT: RegionCorner = { horizontalEdge: 'right', verticalEdge: 'bottom' };

const ACTIONS = [
  { name: 'increment', apply: (region) => expandRegion(region, STEP / 2) },
  { name: 'decrement', apply: (region) => expandRegion(region, -STEP / 2) },
  { name: 'widen', apply: (region) => resizeRegion(region, BOTTOM_RIGHT, { x: STEP, y: 0 }) },
  { name: 'narrow', apply: (region) => resizeRegion(region, BOTTOM_RIGHT, { x: -STEP, y: 0 }) },
  { name: 'moveLeft', apply: (region) => moveRegion(region, { x: -STEP, y: 0 }) },
  { name: 'moveRight', apply: (region) => moveRegion(region, { x: STEP, y: 0 }) },
  { name: 'moveUp', apply: (region) => moveRegion(region, { x: 0, y: -STEP }) },
  { name: 'moveDown', apply: (region) => moveRegion(region, { x: 0, y: STEP }) },
] as const satisfies readonly { name: string; apply: (region: PhotoRegion) => PhotoRegion }[];

/** Returns the props that let a screen reader move and resize `region` without dragging. */
export function useRegionAccessibility(
  region: PhotoRegion,
  onChange: (region: PhotoRegion) => void,
): AccessibilityProps {
  const { t } = useTranslation('pedestal');
  const { formatPercent } = useLocale();
  return {
    accessible: true,
    role: 'slider',
    'aria-label': t('adjust.frame'),
    'aria-valuenow': Math.round(region.width * 100),
    'aria-valuetext': t('adjust.frameValue', {
      x: formatPercent(region.x),
      y: formatPercent(region.y),
      width: formatPercent(region.width),
      height: formatPercent(region.height),
    }),
    accessibilityActions: ACTIONS.map(({ name }) => ({ name, label: t(`adjust.actions.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (action) onChange(action.apply(region));
    },
  };
}
