import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS } from '@/constants/theme';

import { createTransition } from './createTransition';
import { FadeIn } from './FadeIn';
import { SheetHeader } from './SheetHeader';
import { useTimeout } from './useTimeout';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
const CLOSED_INDEX = -1;
const MIN_BOTTOM_PADDING = 20;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="rounded-t-sheet border-t border-border bg-background" style={style} />;
}

function SheetHandle(): ReactNode {
  return <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-borderStrong" />;
}

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** The user asked to close the sheet. The caller must set `isOpen` to false. */
  onClose: () => void;
  /** The sheet has left the screen, so a native picker or another sheet can be presented. */
  onClosed?: () => void;
  title?: string;
  subtitle?: string;
  /** The accessible name of a sheet without a title. */
  label?: string;
  /** Pass false only when the content has a button that closes the sheet. */
  hasCloseButton?: boolean;
  /** Pass false for content with its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
}

/** A scrim and a sheet that fill their parent. It opens on mount. Screens use `Sheet`. */
export function SheetPanel({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  hasCloseButton = true,
  isContentDraggable = true,
  children,
}: Omit<SheetProps, 'label'>): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.expand();
    } else if (!isMotionReduced) {
      sheetRef.current?.close();
    }
  }, [isOpen, isMotionReduced]);

  // The library reports no close for a sheet that is closed before its first layout.
  useTimeout(() => onClosed?.(), isOpen ? null : DURATIONS_MS.sheet);

  return (
    <FadeIn
      style={{
        flex: 1,
        pointerEvents: isOpen ? 'auto' : 'none',
        opacity: isMotionReduced && !isOpen ? 0 : 1,
        ...createTransition('opacity'),
      }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="flex-1 bg-scrim"
          onPress={() => onClose()}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        topInset={insets.top + 8}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="px-5 pt-1"
            style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
            onAccessibilityEscape={onClose}
          >
            {hasCloseButton && <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </FadeIn>
  );
}
