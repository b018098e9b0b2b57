import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomBar } from '@/components/ui/BottomBar';
import { Notice } from '@/components/ui/Notice';
import type { DraftField } from '@/domain/capture/draft';
import { findFieldSection } from '@/domain/capture/formSections';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { resolveCategory } from '@/domain/exhibits/exhibitInput';
import {
  type DraftFormOptions,
  type SubmitScope,
  useDraftForm,
} from '@/hooks/capture/useDraftForm';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { ExhibitFormContext, type SectionState } from './ExhibitFormContext';
import { LabelPreview } from './LabelPreview';
import { MoreDetailsSection } from './MoreDetailsSection';
import { NameField } from './NameField';
import { type PhotoControls, PhotoField } from './PhotoField';
import { PriceAndDatesSection } from './PriceAndDatesSection';
import { ReasonField } from './ReasonField';
import { TitleField } from './TitleField';

const REVEAL_MARGIN = 16;

export interface ExhibitFormBodyProps
  extends PropsWithChildren, Pick<DraftFormOptions, 'initialDraft' | 'onDraftChange' | 'onSubmit'> {
  exhibitNumber: number;
  photo: PhotoControls;
  displayCurrency: string;
  sectionState: SectionState;
  isRepeatedTap: () => boolean;
  hasSaveFailed: boolean;
  savedExhibit?: Exhibit;
  hasTitleField?: boolean;
  isNameAutoFocused?: boolean;
  isLocked?: boolean;
}

/** `children` are the actions of the bottom bar. */
export function ExhibitFormBody({
  exhibitNumber,
  photo,
  displayCurrency,
  sectionState,
  isRepeatedTap,
  hasSaveFailed,
  savedExhibit,
  hasTitleField,
  isNameAutoFocused,
  isLocked,
  children,
  ...formOptions
}: ExhibitFormBodyProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { localeTag } = useLocale();
  const localToday = useToday();
  // A saved date stays valid when it is still tomorrow here, as after travelling west.
  const savedLetGoAt = savedExhibit?.letGoAt;
  const today = savedLetGoAt && savedLetGoAt > localToday ? savedLetGoAt : localToday;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fieldToReveal, setFieldToReveal] = useState<DraftField | null>(null);

  const form = useDraftForm({
    ...formOptions,
    draftContext: { today, displayCurrency, localeTag, photoId: photo.photoId },
    onInvalid(field, draft) {
      const section = findFieldSection(field, draft);
      if (section) sectionState.setSectionExpanded(section, true);
      setFieldToReveal(field);
      haptics.playFeedback('warning');
    },
  });

  function submitDraft(scope: SubmitScope): void {
    // The second tap of a double tap reaches the next entry's form.
    if (isRepeatedTap() && form.isPristine) return;
    form.submitDraft(scope);
  }

  const revealView = useCallback(
    (view: View) => {
      setFieldToReveal(null);
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - REVEAL_MARGIN, animated: !isMotionReduced }),
      );
    },
    [isMotionReduced],
  );

  const image = {
    number: exhibitNumber,
    category: resolveCategory(form.resolvedDraft),
    photoRemoteId: photo.photoId,
    photoThumbnailFileName: photo.thumbnailFileName,
  };

  return (
    <ExhibitFormContext
      value={{ ...form, ...sectionState, savedExhibit, submitDraft, fieldToReveal, revealView }}
    >
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-3.5 px-5 py-4"
          style={{ pointerEvents: isLocked ? 'none' : 'auto' }}
        >
          <PhotoField photo={photo} image={image}>
            <NameField autoFocus={isNameAutoFocused} />
          </PhotoField>
          {hasTitleField && <TitleField />}
          <ReasonField />
          <LabelPreview image={image} />
          <View className="-mt-1.5">
            <PriceAndDatesSection displayCurrency={displayCurrency} />
            <MoreDetailsSection />
          </View>
        </View>
      </ScrollView>
      <BottomBar className="gap-2.5">
        {hasSaveFailed && <Notice variant="error" message={t('errors.saveFailed')} />}
        {children}
      </BottomBar>
    </ExhibitFormContext>
  );
}
