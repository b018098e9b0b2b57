import { z } from 'zod';

import type { CalendarDate } from '@/domain/dates/calendarDate';
import type { ReasonCode } from '@/domain/exhibits/exhibit';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { type ExhibitIssue, validateExhibit } from '@/domain/exhibits/validation';
import { parsePrice, type PriceErrorCode } from '@/domain/prices/parsePrice';
import { cleanText } from '@/domain/text/cleanText';

import { type Draft, draftSchema } from './draft';

export interface DraftContext {
  today: CalendarDate;
  displayCurrency: string;
  localeTag: string;
  photoId: string | null;
}

type DraftIssue =
  | ExhibitIssue
  | { field: 'name'; errorCode: 'photoOrNameRequired' }
  | { field: 'reasonCode'; errorCode: 'reasonRequired' }
  | { field: 'priceText'; errorCode: PriceErrorCode };

export interface ResolvedDraft extends Omit<ExhibitInput, 'reasonCode'> {
  reasonCode: ReasonCode | null;
}

function parseDraftPrice(
  { priceText, priceCurrency }: Draft,
  { displayCurrency, localeTag }: DraftContext,
): { priceMinor?: number; errorCode?: PriceErrorCode } {
  if (priceText.trim() === '') return {};
  return parsePrice(priceText, priceCurrency ?? displayCurrency, localeTag);
}

/** Returns the values that saving `draft` would store. An invalid price resolves to none. */
export function resolveDraft(draft: Draft, context: DraftContext): ResolvedDraft {
  const { priceMinor = null } = parseDraftPrice(draft, context);
  return {
    name: cleanText(draft.name),
    editedTitle: cleanText(draft.title) || null,
    kind: draft.kind,
    editedCategory: draft.editedCategory,
    reasonCode: draft.reasonCode,
    reasonText: cleanText(draft.reasonText) || null,
    disposalMethod: draft.disposalMethod,
    priceMinor,
    priceCurrency: priceMinor === null ? null : (draft.priceCurrency ?? context.displayCurrency),
    boughtAt: draft.boughtAt,
    lastUsedAt: draft.lastUsedAt,
    letGoAt: draft.letGoAt ?? context.today,
    photoRemoteId: context.photoId,
  };
}

function findDraftIssues(draft: Draft, context: DraftContext): DraftIssue[] {
  const values = resolveDraft(draft, context);
  const issues: DraftIssue[] = validateExhibit(
    { ...values, title: values.editedTitle },
    context.today,
  );
  if (values.name === '' && context.photoId === null) {
    issues.push({ field: 'name', errorCode: 'photoOrNameRequired' });
  }
  if (values.reasonCode === null) issues.push({ field: 'reasonCode', errorCode: 'reasonRequired' });

  const { errorCode } = parseDraftPrice(draft, context);
  if (errorCode) issues.push({ field: 'priceText', errorCode });
  return issues;
}

/** Returns the schema that turns a valid draft into an exhibit's input. */
export function createInputSchema(
  context: DraftContext,
  formatIssue: (issue: DraftIssue) => string,
): z.ZodType<ExhibitInput, Draft> {
  return draftSchema.transform((draft, refinement) => {
    for (const issue of findDraftIssues(draft, context)) {
      refinement.addIssue({ code: 'custom', path: [issue.field], message: formatIssue(issue) });
    }
    const { reasonCode, ...values } = resolveDraft(draft, context);
    return reasonCode === null ? z.NEVER : { ...values, reasonCode };
  });
}
