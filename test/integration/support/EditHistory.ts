import { reviews } from '@/database/schema';
import { FIELD_GROUPS } from '@/domain/exhibits/exhibit';
import { getSettings } from '@/repositories/settingsRepository';
import type { Schemas } from '@/sync/api';

import type { TestDevice } from './testDevice';

/** Maps "<record id> <field group>" to the group's values and `editedAt`, serialized. */
export function readGroupVersions(device: TestDevice): Map<string, string> {
  const versions = new Map<string, string>();
  const setVersion = (key: string, ...values: unknown[]) =>
    versions.set(key, JSON.stringify(values));

  for (const exhibit of device.listExhibits()) {
    for (const { name, fields } of FIELD_GROUPS) {
      // A pull derives a generated title or category from the merged groups.
      const isGenerated =
        (name === 'title' && !exhibit.isTitleEdited) ||
        (name === 'category' && !exhibit.isCategoryEdited);
      const values = isGenerated ? [] : fields.map((field) => exhibit[field]);
      setVersion(`${exhibit.id} ${name}`, ...values, exhibit.editedAt[name]);
    }
  }
  for (const review of device.database.select().from(reviews).all()) {
    setVersion(`${review.id} schedule`, review.dueAt, review.editedAt.schedule);
    setVersion(`${review.id} outcome`, review.outcome, review.answer, review.editedAt.outcome);
  }
  const { displayCurrency, editedAt } = getSettings(device.database);
  setVersion('settings displayCurrency', displayCurrency, editedAt.displayCurrency);
  return versions;
}

/**
 * What the users did, recorded without any merge rule. A version is superseded when a user who saw
 * it wrote another. Those that remain are concurrent, and one of them must be the final value.
 */
export class EditHistory {
  readonly createdIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly answeredIds = new Set<string>();
  /** Every tombstone that the server has sent, with the owner that it was sent for. */
  readonly confirmedTombstones: { ownerId: string; id: string; number: number }[] = [];
  private readonly writes: { key: string; version: string; supersededVersion?: string }[] = [];

  recordChange(device: TestDevice, applyChange: () => void): void {
    const previousIds = device.listExhibits().map(({ id }) => id);
    const previousVersions = readGroupVersions(device);
    applyChange();

    for (const [key, version] of readGroupVersions(device)) {
      const supersededVersion = previousVersions.get(key);
      if (version !== supersededVersion) this.writes.push({ key, version, supersededVersion });
    }
    for (const { id } of device.listExhibits()) {
      this.createdIds.add(id);
      if (device.findReview(id)?.answer) this.answeredIds.add(id);
    }
    for (const id of previousIds) if (!device.findExhibit(id)) this.deletedIds.add(id);
  }

  recordPage({ ownerId, exhibits }: Schemas['PullResponse']): void {
    for (const { id, number, deletedAt } of exhibits) {
      if (deletedAt !== null) this.confirmedTombstones.push({ ownerId, id, number });
    }
  }

  /** Returns no version for a group that no user wrote, such as the default settings. */
  listConcurrentVersions(key: string): string[] {
    const writes = this.writes.filter((write) => write.key === key);
    const supersededVersions = new Set(writes.map((write) => write.supersededVersion));
    return writes
      .map(({ version }) => version)
      .filter((version) => !supersededVersions.has(version));
  }
}
