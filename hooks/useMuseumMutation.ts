import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import type { EditContext } from '@/domain/edits/editContext';

import { useEditContext } from './useEditContext';
import { useMuseum } from './useMuseum';

/** Runs one of the user's writes and announces the change. */
export function useMuseumMutation<Variables = void, Result = void>(
  writeChange: (
    database: Database,
    variables: Variables,
    context: EditContext,
  ) => Result | Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { database, changes } = useMuseum();
  const getEditContext = useEditContext();
  return useMutation({
    mutationFn: async (variables: Variables) => writeChange(database, variables, getEditContext()),
    onSuccess: () => changes.emit({ origin: 'user' }),
  });
}
