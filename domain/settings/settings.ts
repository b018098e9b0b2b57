import { getNextEditedAt } from '@/domain/edits/editedAt';

export interface Preferences {
  displayCurrency: string;
  notificationsOn: boolean;
}

export interface Settings extends Preferences {
  /** 0 marks a default that the user never chose. */
  editedAt: Record<keyof Preferences, number>;
}

export function createDefaultSettings(regionalCurrency: string): Settings {
  return {
    displayCurrency: regionalCurrency,
    notificationsOn: true,
    editedAt: { displayCurrency: 0, notificationsOn: 0 },
  };
}

export function editSettings(
  settings: Settings,
  changes: Partial<Preferences>,
  nowMs: number,
): Settings {
  const editedAt = { ...settings.editedAt };
  for (const key of ['displayCurrency', 'notificationsOn'] as const) {
    if (key in changes) editedAt[key] = getNextEditedAt(editedAt[key], nowMs);
  }
  return { ...settings, ...changes, editedAt };
}
