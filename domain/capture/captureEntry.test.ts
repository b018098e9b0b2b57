import { buildDraft } from '@/test/support/captureFactories';

import { applyAttachment, EMPTY_ENTRY, toAttachment } from './captureEntry';

describe('toAttachment', () => {
  it.each([
    [null, 'image/heic', 'image'],
    ['IMG_1.JPG', null, 'image'],
    ['logo.svg', 'image/svg+xml', 'file'],
    ['thesis.pdf', 'application/pdf', 'file'],
    [null, null, 'file'],
  ])('treats the name %s with the MIME type %s as %s', (name, mimeType, expectedType) => {
    expect(toAttachment({ uri: 'uri', name, mimeType }).type).toBe(expectedType);
  });
});

describe('applyAttachment', () => {
  it('truncates a file name to 80 code points', () => {
    const entry = applyAttachment(EMPTY_ENTRY, { type: 'file', uri: 'uri', name: '🧸'.repeat(90) });

    expect(entry.draft.name).toBe('🧸'.repeat(80));
  });

  it('keeps a typed name', () => {
    const typedEntry = { ...EMPTY_ENTRY, draft: buildDraft({ name: 'Thesis' }) };

    const entry = applyAttachment(typedEntry, { type: 'file', uri: 'uri', name: 'final.pdf' });

    expect(entry.draft).toMatchObject({ name: 'Thesis', kind: 'file' });
  });
});
