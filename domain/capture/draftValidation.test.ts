import { buildDraft, buildDraftContext } from '@/test/support/captureFactories';

import { createInputSchema } from './draftValidation';

function parseDraft(draft, context = {}) {
  const schema = createInputSchema(buildDraftContext(context), (issue) => issue.errorCode);
  return schema.safeParse(buildDraft(draft));
}

describe('createInputSchema', () => {
  it.each([
    [{ name: ' \u3000' }, 'name', 'photoOrNameRequired'],
    [{ name: 'a'.repeat(81) }, 'name', 'tooLong'],
    [{ title: 'a'.repeat(241) }, 'title', 'tooLong'],
    [{ reasonCode: null }, 'reasonCode', 'reasonRequired'],
    [{ reasonText: 'a'.repeat(141) }, 'reasonText', 'tooLong'],
    [{ priceText: '-5' }, 'priceText', 'negative'],
    [{ priceText: '100000000' }, 'priceText', 'tooManyDigits'],
    [{ priceText: '1.5', priceCurrency: 'JPY' }, 'priceText', 'tooManyDecimals'],
    [{ priceText: '2.450' }, 'priceText', 'ambiguous'],
    [{ priceText: '€5' }, 'priceText', 'currencyMismatch'],
    [{ priceText: 'abc' }, 'priceText', 'notANumber'],
    [{ boughtAt: '2024-02-01', lastUsedAt: '2024-01-31' }, 'boughtAt', 'afterLastUsed'],
    [{ lastUsedAt: '2024-02-01', letGoAt: '2024-01-31' }, 'lastUsedAt', 'afterLetGo'],
    [{ letGoAt: '2026-06-16' }, 'letGoAt', 'inFuture'],
  ])('rejects %j on the field %s as %s', (draft, field, errorCode) => {
    expect(parseDraft(draft).error?.issues).toMatchObject([{ path: [field], message: errorCode }]);
  });

  it('accepts a photo without a name', () => {
    expect(parseDraft({ name: '' }, { photoId: 'photo' }).data?.photoRemoteId).toBe('photo');
  });

  it('measures the name in code points after trimming', () => {
    expect(parseDraft({ name: ` ${'🧸'.repeat(80)} ` }).success).toBe(true);
  });

  it('uses today for an untouched let-go date', () => {
    expect(parseDraft({}, { today: '2027-01-01' }).data?.letGoAt).toBe('2027-01-01');
  });

  it.each([
    ['', 'EUR', null, null],
    ['0', null, 0, 'USD'],
    ['4만2천원', 'KRW', 42000, 'KRW'],
  ])('reads the price "%s" in %s as %s %s', (priceText, currency, priceMinor, priceCurrency) => {
    expect(parseDraft({ priceText, priceCurrency: currency }).data).toMatchObject({
      priceMinor,
      priceCurrency,
    });
  });
});
