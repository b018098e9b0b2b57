import { screen } from '@testing-library/react-native';

import { addTestExhibit } from '../support/factories';
import { createTestServices, flushUpdates, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services = await createTestServices();
  addTestExhibit(services.database, { photoRemoteId: 'photo' });
});

it.each([
  ['Your museum couldn’t be opened', () => jest.spyOn(services, 'openDatabase')],
  ['Something went wrong', () => jest.spyOn(services.fileStore, 'getMediaUri')],
])('shows the whole museum after a retry from "%s"', async (heading, spyOnService) => {
  const failingService = spyOnService().mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  const { user } = await renderApp(services);
  expect(screen.getByRole('heading', { name: heading })).toBeVisible();

  failingService.mockRestore();
  await user.press(screen.getByRole('button', { name: 'Try again' }));
  await flushUpdates();

  expect(screen.getByText('Wool sweater, never once worn')).toBeOnTheScreen();
});
