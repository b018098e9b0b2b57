import { screen } from '@testing-library/react-native';

import { addTestExhibit } from './factories';
import { createTestServices, renderApp } from './renderApp';

const DEFAULT_INPUTS = [
  { name: 'Blender', reasonCode: 'duplicate', letGoAt: '2025-11-14' },
  { name: 'Wool sweater', disposalMethod: 'donated', letGoAt: '2026-06-01' },
  { name: 'Stockpot', reasonCode: 'no_space', letGoAt: '2026-06-10' },
];

/** Starts the app on a museum with one exhibit for each of `inputs`, numbered from 1. */
export async function renderGallery(inputs = DEFAULT_INPUTS) {
  const services = await createTestServices();
  const exhibits = inputs.map((input) => addTestExhibit(services.database, input));
  const app = await renderApp(services);

  return { ...app, services, exhibits };
}

export function getCardNumbers() {
  return screen.queryAllByText(/^No\. \d+$/).map((text) => Number(text.props.children.slice(4)));
}
