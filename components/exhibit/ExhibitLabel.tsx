import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { TextVariant } from '@/constants/typography';
import type { ExhibitFields } from '@/domain/exhibits/exhibit';
import { splitTitle } from '@/domain/exhibits/title';

const LONG_TITLE_LENGTH = 70;
const LONG_TITLE_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  headline: 'subtitle',
  subtitle: 'cardTitle',
};

interface ExhibitLabelProps extends Omit<ComponentProps<typeof Text>, 'children' | 'face'> {
  exhibit: Pick<ExhibitFields, 'title' | 'name' | 'isTitleEdited'>;
  /** `stacked` starts the story on a new line. */
  layout?: 'inline' | 'stacked';
}

export function ExhibitLabel({
  exhibit,
  layout = 'inline',
  variant = 'cardTitle',
  ...textProps
}: ExhibitLabelProps): ReactNode {
  const { heading, story } = splitTitle(exhibit);
  const smallerVariant =
    exhibit.title.length > LONG_TITLE_LENGTH ? LONG_TITLE_VARIANTS[variant] : undefined;
  return (
    <Text variant={smallerVariant ?? variant} face="semibold" {...textProps}>
      {heading}
      {story !== '' && (
        <Text face="italic">{layout === 'stacked' ? `\n${story.trimStart()}` : story}</Text>
      )}
    </Text>
  );
}
