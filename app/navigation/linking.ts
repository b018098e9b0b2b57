import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/lib/routes';

export const LINKING_OPTIONS: LinkingOptions<RootStackParamList> = {
  prefixes: ['vitrine://'],
  // The iOS share extension opens a `dataUrl=` link, which the IncomingShares service handles.
  filter: (url) => !url.includes('dataUrl='),
  config: {
    // Puts the Gallery under Capture when the widget's link starts the app.
    initialRouteName: 'Tabs',
    screens: { Capture: 'capture' },
  },
};
