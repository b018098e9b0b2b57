import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';

import type { CaptureEntry } from './captureEntry';
import type { Draft } from './draft';
import { createInputSchema, type DraftContext } from './draftValidation';

/** Copies the reason, disposal method and let-go date of `source` where `draft` has none. */
function applySharedFields(draft: Draft, source: Draft): Draft {
  const usesOtherText = draft.reasonCode === null && source.reasonCode === 'other';
  return {
    ...draft,
    reasonCode: draft.reasonCode ?? source.reasonCode,
    reasonText: draft.reasonText || (usesOtherText ? source.reasonText : ''),
    disposalMethod: draft.disposalMethod ?? source.disposalMethod,
    letGoAt: draft.letGoAt ?? source.letGoAt,
  };
}

/**
 * Returns the inputs of `queue` under the reason of `source`. Stops before an entry that is not
 * ready to save, which the form then shows.
 */
export function listBatchInputs(
  queue: readonly CaptureEntry[],
  source: Draft,
  context: DraftContext,
): ExhibitInput[] {
  const inputs: ExhibitInput[] = [];
  for (const { draft, photoId, pendingUri } of queue) {
    const schema = createInputSchema({ ...context, photoId }, (issue) => issue.errorCode);
    const { data: input } = schema.safeParse(applySharedFields(draft, source));
    if (!input || pendingUri !== null) break;
    inputs.push(input);
  }
  return inputs;
}
