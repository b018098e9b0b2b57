import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { Text } from './Text';

export function SectionLabel(props: TextProps): ReactNode {
  return <Text role="heading" variant="label" tone="emphasis" {...props} />;
}
