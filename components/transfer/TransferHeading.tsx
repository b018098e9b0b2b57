import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

const ILLUSTRATION_HEIGHT_FRACTION = 0.25;

interface TransferHeadingProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
}

/** Each step replaces the previous one in place, so its title is announced. */
export function TransferHeading({ icon, title, hint }: TransferHeadingProps): ReactNode {
  const size = Math.round(useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION);
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<BellJarIllustration icon={icon} size={size} />}
      title={title}
      hint={hint}
    />
  );
}
