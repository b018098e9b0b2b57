import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Preferences, Settings } from '@/domain/settings/settings';
import { getSettings, updateSettings } from '@/repositories/settingsRepository';

import { useMuseumMutation } from './useMuseumMutation';
import { useMuseumQuery } from './useMuseumQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useMuseumQuery(['settings'], getSettings);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Preferences>> {
  return useMuseumMutation(updateSettings);
}
