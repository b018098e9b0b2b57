import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';

interface ExhibitNumberProps extends Omit<ComponentProps<typeof Text>, 'children' | 'face'> {
  number: number;
}

export function ExhibitNumber({ number, ...textProps }: ExhibitNumberProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="label" face="smallCaps" tone="emphasis" {...textProps}>
      {t('exhibitNumber', { number: padExhibitNumber(number) })}
    </Text>
  );
}
