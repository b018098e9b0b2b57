import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import * as titleModule from '@/domain/exhibits/title';
import { storeExhibits } from '@/repositories/exhibitRepository';
import { enterSearchText, pressControl } from '@/test/support/controls';

import { buildExhibit } from '../support/factories';
import { getCardNumbers, renderGallery } from '../support/gallery';
import { buildPullResponse, mockApi } from '../support/mockApi';
import { createTestServices, emitDeviceEvent, flushUpdates, renderApp } from '../support/renderApp';

describe('an empty museum', () => {
  async function renderOnlineApp(routes) {
    mockApi(routes);
    const services = await createTestServices();
    services.network.setOnline(true);
    await renderApp(services);
    await flushUpdates();
  }

  it('offers to restore a museum', async () => {
    await renderGallery([]);

    expect(screen.getByRole('button', { name: 'Restore a museum' })).toBeVisible();
  });

  it('is not called empty while a restore is running', async () => {
    const pullPage = jest
      .fn(() => new Promise(() => undefined))
      .mockReturnValueOnce({
        status: 200,
        data: buildPullResponse({ hasMore: true, remainingCount: 900 }),
      });

    await renderOnlineApp({ 'GET /sync': pullPage });

    expect(screen.getByRole('heading', { name: /museum/ })).toHaveTextContent(
      'Restoring your museum',
    );
  });

  it('syncs on pull to refresh', async () => {
    const pullPage = jest.fn(() => ({ status: 200, data: buildPullResponse() }));
    await renderOnlineApp({ 'GET /sync': pullPage });
    pullPage.mockClear();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();

    expect(pullPage).toHaveBeenCalledTimes(1);
  });
});

describe('years', () => {
  it('shows the current year first, latest exhibit first', async () => {
    await renderGallery();

    expect(getCardNumbers()).toEqual([3, 2]);
  });

  it('groups All years under year headings', async () => {
    await renderGallery();

    await pressControl('All years', 'tab');

    const headings = screen.getAllByRole('heading', { name: /^\d{4}$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['2026', '2025']);
  });

  it('leads from an empty year to the latest year with exhibits', async () => {
    await renderGallery([{ letGoAt: '2023-01-01' }, { letGoAt: '2024-01-01' }]);

    await pressControl('Visit 2024');

    expect(getCardNumbers()).toEqual([2]);
  });

  it('leads from an empty year to the review of the latest year with exhibits', async () => {
    await renderGallery([{ letGoAt: '2024-01-01' }]);

    await pressControl('2024 in review');

    expect(screen.getByRole('button', { name: 'Save catalogue' })).toBeOnTheScreen();
  });

  it('shows the year of the route parameter each time it is given', async () => {
    const { navigateTo } = await renderGallery();
    await navigateTo('Tabs', { screen: 'Gallery', params: { year: 2025 } });
    await pressControl('2026', 'tab');

    await navigateTo('Tabs', { screen: 'Gallery', params: { year: 2025 } });

    expect(getCardNumbers()).toEqual([1]);
  });

  it('shows the year of an exhibit that was just saved', async () => {
    await renderGallery();
    await pressControl('2025', 'tab');
    await pressControl('Capture');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Lamp');
    await pressControl('Broken', 'radio');
    await pressControl('Save');

    expect(getCardNumbers()).toEqual([4, 3, 2]);
  });

  it('moves from the current year to the next at New Year', async () => {
    const { services, navigateTo } = await renderGallery();
    await navigateTo('Tabs', { screen: 'Gallery', params: { year: 2026 } });

    await emitDeviceEvent(() => services.clock.setNow('2027-01-01T12:00:00Z'));

    expect(screen.getByText('No exhibits from 2027')).toBeOnTheScreen();
  });

  it('recovers from a failed read on Try again', async () => {
    const { services } = await renderGallery();
    services.database.run('ALTER TABLE exhibits RENAME TO unreadable');
    await pressControl('2025', 'tab');
    services.database.run('ALTER TABLE unreadable RENAME TO exhibits');

    await pressControl('Try again');

    expect(getCardNumbers()).toEqual([1]);
  });
});

describe('search and filters', () => {
  async function searchGallery(searchText) {
    const app = await renderGallery();
    await pressControl('Search');
    await enterSearchText(searchText);
    return app;
  }

  it('searches all years', async () => {
    await searchGallery('blend');

    expect(getCardNumbers()).toEqual([1]);
  });

  it('says when nothing matches', async () => {
    await searchGallery('telescope');

    expect(screen.getByText('No exhibits match')).toBeVisible();
  });

  it('returns to the selected year when the search closes', async () => {
    await searchGallery('blend');

    await pressControl('Close search');

    expect(getCardNumbers()).toEqual([3, 2]);
  });

  it.each([
    ['Kitchen', [3]],
    ['Never used', [2]],
    ['Donated', [2]],
    ['Needs a name', []],
  ])('filters by %s', async (label, expectedNumbers) => {
    await renderGallery();
    await pressControl('Filters');

    await pressControl(label, 'checkbox');

    expect(getCardNumbers()).toEqual(expectedNumbers);
  });

  it('removes a filter through its chip', async () => {
    await renderGallery();
    await pressControl('Filters');
    await pressControl('Kitchen', 'checkbox');
    await pressControl('Done');

    await pressControl('Remove Kitchen');

    expect(screen.getByRole('heading', { name: '2 exhibits' })).toBeVisible();
  });

  it('lists the exhibits of the filter that the ExhibitList route is given', async () => {
    const { navigateTo } = await renderGallery();

    await navigateTo('ExhibitList', { filter: { category: 'kitchen' } });

    expect(getCardNumbers()).toEqual([3, 1]);
  });
});

describe('rendering cost', () => {
  async function renderLargeMuseum(exhibitCount) {
    const services = await createTestServices();
    const exhibit = buildExhibit();
    storeExhibits(
      services.database,
      Array.from({ length: exhibitCount }, (_, index) => ({
        ...exhibit,
        id: `id-${index}`,
        number: index + 1,
      })),
    );
    return renderApp(services);
  }

  async function scrollGrid(offsets) {
    for (const y of offsets) {
      fireEvent.scroll(screen.getByText('100 exhibits'), {
        nativeEvent: { contentOffset: { x: 0, y } },
      });
      await flushUpdates();
    }
  }

  it('mounts as many cards for 10,000 exhibits as for 100', async () => {
    const { killApp } = await renderLargeMuseum(100);
    const expectedCount = screen.getAllByText(/^No\. /).length;
    killApp();

    await renderLargeMuseum(10_000);

    expect(getCardNumbers()).toHaveLength(expectedCount);
  });

  it('replaces the first page with later cards when scrolled', async () => {
    await renderLargeMuseum(100);

    await scrollGrid([2000, 4000, 6000, 8000]);

    expect(Math.max(...getCardNumbers())).toBeLessThan(77);
    expect(getCardNumbers()).not.toHaveLength(0);
  });

  it('renders no card while a name is typed in Capture', async () => {
    await renderGallery();
    await pressControl('Capture');
    const splitTitle = jest.spyOn(titleModule, 'splitTitle');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Lamp');
    await flushUpdates();

    expect(splitTitle).not.toHaveBeenCalledWith(expect.objectContaining({ name: 'Stockpot' }));
  });
});
