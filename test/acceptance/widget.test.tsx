import { useNavigation } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import { useMuseum } from '@/hooks/useMuseum';
import { deleteExhibits } from '@/repositories/exhibitWriteRepository';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';

function AppProbe({ ref }) {
  const { changes } = useMuseum();
  const navigation = useNavigation();
  useImperativeHandle(ref, () => ({
    async announceChange() {
      act(() => changes.emit({ origin: 'user' }));
      await flushUpdates();
    },
    listRouteNames: () => navigation.getRootState().routes.map((route) => route.name),
  }));
  return null;
}

async function renderProbedApp(services) {
  const probeRef = createRef();
  render(
    <App services={services}>
      <AppProbe ref={probeRef} />
    </App>,
  );
  await flushUpdates();
  return probeRef.current;
}

function listShownCounts({ widget }) {
  return widget.showSnapshot.mock.calls.map(
    ([{ year, exhibitCount }]) => `${exhibitCount} in ${year}`,
  );
}

describe('device language', () => {
  it('acceptance check 12: shows the tabs and the Gallery in Spanish', async () => {
    await renderApp(await createTestServices({ localeTag: 'es-ES' }));

    for (const name of ['Galería', 'Patrones', 'Antes de comprar', 'Cuenta']) {
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
    expect(screen.getByText('Tu museo está vacío')).toBeOnTheScreen();
  });
});

describe('widget', () => {
  it('follows a save and a deletion', async () => {
    const services = await createTestServices();
    const { announceChange } = await renderProbedApp(services);

    const exhibit = addTestExhibit(services.database);
    await announceChange();
    deleteExhibits(services.database, [exhibit.id], buildEditContext());
    await announceChange();

    expect(listShownCounts(services)).toEqual(['0 in 2026', '1 in 2026', '0 in 2026']);
  });

  it('is not redrawn by a change that it does not show', async () => {
    const services = await createTestServices();
    addTestExhibit(services.database);
    const { announceChange } = await renderProbedApp(services);

    await announceChange();

    expect(listShownCounts(services)).toEqual(['1 in 2026']);
  });

  it('counts from zero at New Year', async () => {
    const services = await createTestServices();
    addTestExhibit(services.database);
    await renderApp(services);

    act(() => services.clock.setNow('2027-01-01T00:00:00Z'));
    await flushUpdates();

    expect(listShownCounts(services)).toEqual(['1 in 2026', '0 in 2027']);
  });

  it('is redrawn after a language change', async () => {
    const services = await createTestServices();
    await renderApp(services);

    act(() => services.localization.setLocaleTag('ko-KR'));
    await flushUpdates();

    expect(listShownCounts(services)).toEqual(['0 in 2026', '0 in 2026']);
  });

  it.each([
    ['vitrine://capture', ['Tabs', 'Capture']],
    ['vitrine://dataUrl=vitrineShareKey#media', ['Tabs']],
  ])('a cold start from %s opens the routes %j', async (url, expectedRouteNames) => {
    Linking.getInitialURL.mockResolvedValueOnce(url);

    const { listRouteNames } = await renderProbedApp(await createTestServices());

    expect(listRouteNames()).toEqual(expectedRouteNames);
  });
});
