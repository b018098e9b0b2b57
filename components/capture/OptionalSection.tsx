import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { FormSection } from '@/domain/capture/formSections';

import { useExhibitForm } from './ExhibitFormContext';

interface OptionalSectionProps extends PropsWithChildren {
  section: FormSection;
  icon: LucideIcon;
}

export function OptionalSection({ section, icon, children }: OptionalSectionProps): ReactNode {
  const { t } = useTranslation('capture');
  const { initialSection, expandedSections, setSectionExpanded, revealView } = useExhibitForm();
  const viewRef = useRef<View>(null);
  const isRevealPendingRef = useRef(section === initialSection);
  const isExpanded = expandedSections[section];

  function toggleSection(): void {
    // The keyboard would cover the rows that appear.
    if (!isExpanded) Keyboard.dismiss();
    isRevealPendingRef.current = !isExpanded;
    setSectionExpanded(section, !isExpanded);
  }

  function revealAfterExpanding(): void {
    if (isRevealPendingRef.current && viewRef.current) revealView(viewRef.current);
    isRevealPendingRef.current = false;
  }

  return (
    <View ref={viewRef} onLayout={revealAfterExpanding}>
      <PressableScale
        aria-expanded={isExpanded}
        className="min-h-11 flex-row items-center gap-2.5"
        onPress={toggleSection}
      >
        <Icon icon={icon} size={19} tone="emphasis" />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text>{t(`sections.${section}`)}</Text>
          <Text face="italic" tone="textSecondary">
            {t('sections.optional')}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="textSecondary" />
      </PressableScale>
      {isExpanded && (
        <FadeIn>
          <View className="gap-3 pb-2 pt-1.5">{children}</View>
        </FadeIn>
      )}
    </View>
  );
}
