import { writeFileSync } from 'node:fs';

import { createWidgetStringsSource, WIDGET_STRINGS_PATH } from './widgetStringsSource';

writeFileSync(WIDGET_STRINGS_PATH, createWidgetStringsSource());
