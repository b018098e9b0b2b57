import type { Category } from '@/domain/categories/category';
import type { CalendarDate } from '@/domain/dates/calendarDate';
import type { Timestamp } from '@/domain/dates/timestamp';

export const EXHIBIT_KINDS = ['object', 'photo', 'file'] as const;
export type ExhibitKind = (typeof EXHIBIT_KINDS)[number];

export const REASON_CODES = [
  'never_used',
  'broken',
  'outgrown',
  'duplicate',
  'no_space',
  'changed_taste',
  'other',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

export const DISPOSAL_METHODS = [
  'donated',
  'sold',
  'given_away',
  'recycled',
  'thrown_away',
  'deleted',
] as const;
export type DisposalMethod = (typeof DISPOSAL_METHODS)[number];

// Lengths are Unicode code points, as on the server.
export const MAX_NAME_LENGTH = 80;
export const MAX_REASON_TEXT_LENGTH = 140;
export const MAX_TITLE_LENGTH = 240;

/** The values of an exhibit that the user can change. */
export interface ExhibitFields {
  /** Empty for a photo without a name. */
  name: string;
  title: string;
  isTitleEdited: boolean;
  kind: ExhibitKind;
  category: Category;
  isCategoryEdited: boolean;
  reasonCode: ReasonCode;
  reasonText: string | null;
  disposalMethod: DisposalMethod | null;
  priceMinor: number | null;
  priceCurrency: string | null;
  boughtAt: CalendarDate | null;
  lastUsedAt: CalendarDate | null;
  letGoAt: CalendarDate;
  /** Assigned by the device when the photo is taken; the bytes upload later. */
  photoRemoteId: string | null;
}

/** Fields that are validated together merge together, so a merge cannot combine them invalidly. */
export const FIELD_GROUPS = [
  { name: 'name', fields: ['name'] },
  { name: 'title', fields: ['title', 'isTitleEdited'] },
  { name: 'kind', fields: ['kind'] },
  { name: 'category', fields: ['category', 'isCategoryEdited'] },
  { name: 'reason', fields: ['reasonCode', 'reasonText'] },
  { name: 'disposalMethod', fields: ['disposalMethod'] },
  { name: 'price', fields: ['priceMinor', 'priceCurrency'] },
  { name: 'dates', fields: ['boughtAt', 'lastUsedAt', 'letGoAt'] },
  { name: 'photo', fields: ['photoRemoteId'] },
] as const satisfies readonly { name: string; fields: readonly (keyof ExhibitFields)[] }[];
export type FieldGroup = (typeof FIELD_GROUPS)[number];

/** An exhibit as every device and the server know it. */
export interface ExhibitRecord extends ExhibitFields {
  id: string;
  number: number;
  cutoutRemoteId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  editedAt: Record<FieldGroup['name'], number>;
}

/** File names in the file store. Each is null until this device holds the file. */
export interface ExhibitFiles {
  photoFileName: string | null;
  photoThumbnailFileName: string | null;
  cutoutFileName: string | null;
  cutoutThumbnailFileName: string | null;
}

export interface Exhibit extends ExhibitRecord, ExhibitFiles {}

/** What remains of a deleted exhibit. It keeps the number from being reused. */
export interface Tombstone {
  id: string;
  number: number;
  createdAt: Timestamp;
  deletedAt: Timestamp;
}
