import type { Exhibit, ExhibitRecord, Review, Settings } from './recordSchemas.js';

interface SyncedRecord<Group extends string> {
  editedAt: Record<Group, number>;
}

/** Fields that are validated together, and therefore always come from the same edit. */
interface FieldGroup<Fields, Group> {
  name: Group;
  fields: (keyof Fields)[];
  /** A higher rank wins regardless of `editedAt`. */
  getRank?: (record: Fields) => number;
}

const EXHIBIT_GROUPS: FieldGroup<Exhibit, keyof Exhibit['editedAt']>[] = [
  { name: 'name', fields: ['name'] },
  { name: 'title', fields: ['isTitleEdited', 'title'] },
  { name: 'kind', fields: ['kind'] },
  { name: 'category', fields: ['isCategoryEdited', 'category'] },
  { name: 'reason', fields: ['reasonCode', 'reasonText'] },
  { name: 'disposalMethod', fields: ['disposalMethod'] },
  { name: 'price', fields: ['priceMinor', 'priceCurrency'] },
  { name: 'dates', fields: ['boughtAt', 'lastUsedAt', 'letGoAt'] },
  { name: 'photo', fields: ['photoRemoteId'] },
];

const OUTCOMES_BY_RANK: Review['outcome'][] = [null, 'skipped', 'answered'];

const REVIEW_GROUPS: FieldGroup<Review, keyof Review['editedAt']>[] = [
  { name: 'schedule', fields: ['dueAt'] },
  {
    name: 'outcome',
    fields: ['outcome', 'answer', 'answeredAt'],
    getRank: (review) => OUTCOMES_BY_RANK.indexOf(review.outcome),
  },
];

const SETTINGS_GROUPS: FieldGroup<Settings, keyof Settings['editedAt']>[] = [
  { name: 'displayCurrency', fields: ['displayCurrency'] },
  { name: 'notificationsOn', fields: ['notificationsOn'] },
];

function isIncomingPreferred<Group extends string, Fields extends SyncedRecord<Group>>(
  { name, fields, getRank }: FieldGroup<Fields, Group>,
  stored: Fields,
  incoming: Fields,
): boolean {
  const rankDifference = getRank ? getRank(incoming) - getRank(stored) : 0;
  if (rankDifference !== 0) return rankDifference > 0;

  const timeDifference = incoming.editedAt[name] - stored.editedAt[name];
  if (timeDifference !== 0) return timeDifference > 0;

  // 0 marks a default that the user never chose, so a new device must not replace the stored one.
  if (stored.editedAt[name] === 0) return false;

  const differingField = fields.find((field) => incoming[field] !== stored[field]);
  if (differingField === undefined) return false;
  return JSON.stringify(incoming[differingField]) > JSON.stringify(stored[differingField]);
}

function mergeGroups<Group extends string, Fields extends SyncedRecord<Group>>(
  groups: FieldGroup<Fields, Group>[],
  stored: Fields,
  incoming: Fields,
): Fields {
  const editedAt: Record<Group, number> = { ...stored.editedAt };
  const merged: Fields = { ...stored, editedAt };
  for (const group of groups) {
    if (!isIncomingPreferred(group, stored, incoming)) continue;
    editedAt[group.name] = incoming.editedAt[group.name];
    for (const field of group.fields) merged[field] = incoming[field];
  }
  return merged;
}

function getEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

function getLater(first: string, second: string): string {
  return first > second ? first : second;
}

/** Keeps the stored number: a proposal counts only when the server first sees an exhibit. */
export function mergeExhibit(stored: ExhibitRecord, incoming: ExhibitRecord): ExhibitRecord {
  const { id, number } = stored;
  const createdAt = getEarlier(stored.createdAt, incoming.createdAt);
  if (stored.deletedAt !== null) {
    const deletedAt = getEarlier(stored.deletedAt, incoming.deletedAt ?? stored.deletedAt);
    return { id, number, createdAt, deletedAt };
  }
  if (incoming.deletedAt !== null) return { id, number, createdAt, deletedAt: incoming.deletedAt };

  const merged = mergeGroups(EXHIBIT_GROUPS, stored, incoming);
  const getValidCutoutId = (exhibit: Exhibit): string | null =>
    exhibit.photoRemoteId === merged.photoRemoteId ? exhibit.cutoutRemoteId : null;
  return {
    ...merged,
    createdAt,
    updatedAt: getLater(stored.updatedAt, incoming.updatedAt),
    cutoutRemoteId: getValidCutoutId(stored) ?? getValidCutoutId(incoming),
  };
}

export function mergeReview(stored: Review, incoming: Review): Review {
  return {
    ...mergeGroups(REVIEW_GROUPS, stored, incoming),
    updatedAt: getLater(stored.updatedAt, incoming.updatedAt),
  };
}

export function mergeSettings(stored: Settings, incoming: Settings): Settings {
  return mergeGroups(SETTINGS_GROUPS, stored, incoming);
}

/** Returns one record per id, in the order of `incomingRecords`, which may repeat an id. */
export function mergeById<Fields extends { id: string }>(
  storedRecords: Fields[],
  incomingRecords: Fields[],
  mergeRecord: (stored: Fields, incoming: Fields) => Fields,
): Fields[] {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const mergedById = new Map<string, Fields>();
  for (const incoming of incomingRecords) {
    const previous = mergedById.get(incoming.id) ?? storedById.get(incoming.id);
    mergedById.set(incoming.id, previous ? mergeRecord(previous, incoming) : incoming);
  }
  return [...mergedById.values()];
}
