import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shouldLastUseFollow } from '@/domain/capture/dateShortcuts';
import { areDraftsEqual, type Draft, DRAFT_FIELDS, type DraftField } from '@/domain/capture/draft';
import {
  createInputSchema,
  type DraftContext,
  type ResolvedDraft,
  resolveDraft,
} from '@/domain/capture/draftValidation';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';

/** `queue` saves the queued entries too, under the form's reason. */
export type SubmitScope = 'form' | 'queue';

export interface DraftSubmission {
  draft: Draft;
  draftContext: DraftContext;
  input: ExhibitInput;
  scope: SubmitScope;
}

export interface DraftFormOptions {
  initialDraft: Draft;
  draftContext: DraftContext;
  onDraftChange: (draft: Draft) => void;
  onSubmit: (submission: DraftSubmission) => void;
  onInvalid: (firstInvalidField: DraftField, draft: Draft) => void;
}

export interface DraftForm {
  draft: Draft;
  resolvedDraft: ResolvedDraft;
  /** Whether `draft` still equals `initialDraft`. */
  isPristine: boolean;
  /** There are no errors before the first attempt to save. */
  getError: (field: DraftField) => string | undefined;
  setField: <Field extends DraftField>(field: Field, value: Draft[Field]) => void;
  submitDraft: (scope: SubmitScope) => void;
}

const DEFAULT_SUBMIT_META: { scope: SubmitScope } = { scope: 'form' };

/** Reads `initialDraft` once. Loading another draft takes a new `key`. */
export function useDraftForm({
  initialDraft,
  draftContext,
  onDraftChange,
  onSubmit,
  onInvalid,
}: DraftFormOptions): DraftForm {
  const { t } = useTranslation('capture');
  const [defaultValues] = useState(initialDraft);
  const schema = createInputSchema(draftContext, (issue) =>
    t(`errors.${issue.errorCode}`, { replace: issue }),
  );

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: DEFAULT_SUBMIT_META,
    onSubmit: ({ value, meta }) =>
      onSubmit({ draft: value, draftContext, input: schema.parse(value), scope: meta.scope }),
    onSubmitInvalid({ value, formApi }) {
      const invalidField = DRAFT_FIELDS.find((field) => formApi.state.errorMap.onDynamic?.[field]);
      if (invalidField) onInvalid(invalidField, value);
    },
  });

  // The schema depends on these, and the form revalidates only when one of its fields changes.
  const { photoId, today } = draftContext;
  useEffect(() => void form.validate('change'), [form, photoId, today]);

  const draft = useSelector(form.store, (state) => state.values);
  const resolvedDraft = resolveDraft(draft, draftContext);
  const issuesByField = useSelector(form.store, (state) => state.errorMap.onDynamic);
  return {
    draft,
    resolvedDraft,
    isPristine: areDraftsEqual(draft, defaultValues),
    getError: (field) => issuesByField?.[field]?.[0]?.message,
    setField(field: DraftField, value: Draft[DraftField]) {
      form.setFieldValue(field, value);
      const { letGoAt } = form.state.values;
      if (letGoAt !== null && shouldLastUseFollow(resolvedDraft, letGoAt)) {
        form.setFieldValue('lastUsedAt', letGoAt);
      }
      onDraftChange(form.state.values);
    },
    submitDraft: (scope) => void form.handleSubmit({ scope }),
  };
}
