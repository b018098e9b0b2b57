import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';

import { BellJarIllustration } from './BellJarIllustration';

export function EmptyPatternsIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <BellJarIllustration>
      <Path d="M69 159v-32q0-3 3-3h11q3 0 3 3v32z" fill={colors.emphasis} />
      <Path d="M91.5 159v-52q0-3 3-3h11q3 0 3 3v52z" fill={colors.primary} />
      <Path
        d="M114 159v-72q0-3 3-3h11q3 0 3 3v72"
        fill="none"
        stroke={colors.borderStrong}
        strokeDasharray="3 3"
      />
    </BellJarIllustration>
  );
}
