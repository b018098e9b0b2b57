import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { ExhibitFields } from '@/domain/exhibits/exhibit';
import { splitTitle } from '@/domain/exhibits/title';

import { getTitleVariant } from './getTitleVariant';

interface ExhibitLabelProps extends Omit<ComponentProps<typeof Text>, 'children' | 'face'> {
  exhibit: Pick<ExhibitFields, 'title' | 'name' | 'isTitleEdited'>;
  /** `stacked` starts the suffix on a new line. */
  layout?: 'inline' | 'stacked';
}

export function ExhibitLabel({
  exhibit,
  layout = 'inline',
  variant = 'cardTitle',
  ...textProps
}: ExhibitLabelProps): ReactNode {
  const { heading, suffix } = splitTitle(exhibit);
  return (
    <Text variant={getTitleVariant(exhibit.title, variant)} face="semibold" {...textProps}>
      {heading}
      {suffix !== '' && (
        <Text face="italic">{layout === 'stacked' ? `\n${suffix.trimStart()}` : suffix}</Text>
      )}
    </Text>
  );
}
