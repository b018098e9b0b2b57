import { buildExhibit } from '@/test/support/factories';

import { getPedestalStatus } from './pedestalStatus';

describe('getPedestalStatus', () => {
  it.each([
    [null, 'syncing', { state: 'pending', failureCause: null }],
    [null, 'offline', { state: 'pending', failureCause: 'offline' }],
    [null, 'unreachable', { state: 'pending', failureCause: 'unreachable' }],
    [null, 'sign_in_needed', { state: 'pending', failureCause: 'sign_in_needed' }],
    ['no_subject', 'offline', { state: 'failed', failureCause: 'no_subject' }],
    ['cutout_timeout', 'backed_up', { state: 'failed', failureCause: 'refused' }],
  ])('maps errorCode %s in phase %s to %j', (errorCode, syncPhase, expectedStatus) => {
    const request = { exhibitId: 'id', action: 'create', region: null, errorCode };

    expect(getPedestalStatus({ exhibit: buildExhibit(), request }, syncPhase)).toEqual(
      expectedStatus,
    );
  });

  it.each([
    ['cutout.webp', { state: 'ready', cutoutFileName: 'cutout.webp' }],
    [null, { state: 'pending', failureCause: 'offline' }],
  ])(
    'maps a cut-out with cutoutFileName %s while offline to %j',
    (cutoutFileName, expectedStatus) => {
      const exhibit = buildExhibit({ cutoutRemoteId: 'cutout', cutoutFileName });

      expect(getPedestalStatus({ exhibit, request: null }, 'offline')).toEqual(expectedStatus);
    },
  );
});
