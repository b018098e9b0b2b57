import { screen } from '@testing-library/react-native';

import { findExhibit } from '@/repositories/exhibitRepository';
import { pressControl } from '@/test/support/controls';
import { addTestExhibit } from '@/test/support/factories';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';

async function openDetail(input = {}) {
  const services = await createTestServices();
  const exhibit = addTestExhibit(services.database, input);
  const app = await renderApp(services);
  await app.navigateTo('ExhibitDetail', { exhibitId: exhibit.id });

  return { ...app, services, exhibit };
}

describe('Exhibit detail', () => {
  it('acceptance check 4: shows 31 days used and 334 days untouched', async () => {
    await openDetail({ boughtAt: '2023-01-01', lastUsedAt: '2023-02-01', letGoAt: '2024-01-01' });

    expect(screen.getByText('Used for 31 days')).toBeOnTheScreen();
    expect(screen.getByText('Untouched for 334 days')).toBeOnTheScreen();
  });

  it('lists the optional facts that the exhibit has', async () => {
    await openDetail({
      kind: 'file',
      reasonText: 'A gift from Ana',
      disposalMethod: 'donated',
      priceMinor: 18000,
      priceCurrency: 'USD',
    });

    for (const expectedText of ['File', 'A gift from Ana', 'Donated', '$180.00']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('leads from an untitled exhibit to its focused name field', async () => {
    await openDetail({ name: '', photoRemoteId: '11111111-1111-4111-8111-111111111111' });

    await pressControl(/Add a name/);

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  it('offers to add what a name-only exhibit lacks', async () => {
    await openDetail();

    expect(screen.getByRole('button', { name: /Add price and dates/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });

  it('opens the whole photo', async () => {
    await openDetail({ photoRemoteId: 'photo' });

    await pressControl('View the whole photo');

    expect(screen.getByRole('img', { name: 'Photo' })).toBeOnTheScreen();
  });

  it('deletes the exhibit after confirmation and returns to the Gallery', async () => {
    await openDetail();

    await pressControl('Delete');
    await pressControl('Delete exhibit');
    await flushUpdates();

    expect(await screen.findByText('Your museum is empty')).toBeOnTheScreen();
  });

  it('keeps the exhibit when the deletion is cancelled', async () => {
    const { exhibit, services } = await openDetail();

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(findExhibit(services.database, exhibit.id)).toMatchObject({ name: 'Wool sweater' });
  });

  it('explains that a deleted exhibit is gone', async () => {
    const { navigateTo } = await renderApp(await createTestServices());

    await navigateTo('ExhibitDetail', { exhibitId: 'deleted-on-another-device' });

    expect(screen.getByText('This exhibit is no longer here')).toBeOnTheScreen();
  });
});
