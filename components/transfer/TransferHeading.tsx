import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface TransferHeadingProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
}

/** Each step replaces the previous one in place, so its title is announced. */
export function TransferHeading({ icon, title, hint }: TransferHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<BellJarIllustration icon={icon} isCompact />}
      title={title}
      hint={hint}
    />
  );
}
