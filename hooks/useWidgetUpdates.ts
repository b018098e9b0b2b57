import { useEffect } from 'react';

import { getYear } from '@/domain/dates/calendarDate';
import { reportError } from '@/lib/reportError';
import { getWidgetSnapshot } from '@/repositories/widgetRepository';

import { useLocale } from './useLocale';
import { useMuseumQuery } from './useMuseumQuery';
import { useServices } from './useServices';
import { useToday } from './useToday';

export function useWidgetUpdates(): void {
  const { widget } = useServices();
  const { localeTag } = useLocale();
  const year = getYear(useToday());
  const { data: snapshot, error } = useMuseumQuery(['widgetSnapshot', year], (database) =>
    getWidgetSnapshot(database, year),
  );

  // Equal query data keeps its identity, so a change that the widget does not show redraws nothing.
  // The widget reads the device's locale itself; `localeTag` only triggers the redraw.
  useEffect(() => {
    if (snapshot) widget.showSnapshot(snapshot).catch(reportError);
  }, [widget, snapshot, localeTag]);

  useEffect(() => {
    if (error) reportError(error);
  }, [error]);
}
