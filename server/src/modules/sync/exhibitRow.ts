import type { ColumnTypes } from '../../database/columns.js';
import type { Exhibit, ExhibitRecord } from './recordSchemas.js';

interface LiveRow {
  id: string;
  number: number;
  name: string;
  kind: Exhibit['kind'];
  category: Exhibit['category'];
  is_category_edited: boolean;
  title: string;
  is_title_edited: boolean;
  reason_code: Exhibit['reasonCode'];
  reason_text: string | null;
  disposal_method: Exhibit['disposalMethod'];
  price_minor: number | null;
  price_currency: string | null;
  bought_at: string | null;
  last_used_at: string | null;
  let_go_at: string;
  photo_remote_id: string | null;
  cutout_remote_id: string | null;
  created_at: string;
  updated_at: string;
  deleted_at: null;
  name_edited_at: number;
  title_edited_at: number;
  kind_edited_at: number;
  category_edited_at: number;
  reason_edited_at: number;
  disposal_method_edited_at: number;
  price_edited_at: number;
  dates_edited_at: number;
  photo_edited_at: number;
}

interface TombstoneRow {
  id: string;
  number: number;
  created_at: string;
  deleted_at: string;
}

export type ExhibitRow = LiveRow | TombstoneRow;

export const EXHIBIT_COLUMN_TYPES: ColumnTypes<LiveRow> = {
  id: 'uuid',
  number: 'integer',
  name: 'text',
  kind: 'text',
  category: 'text',
  is_category_edited: 'boolean',
  title: 'text',
  is_title_edited: 'boolean',
  reason_code: 'text',
  reason_text: 'text',
  disposal_method: 'text',
  price_minor: 'bigint',
  price_currency: 'text',
  bought_at: 'date',
  last_used_at: 'date',
  let_go_at: 'date',
  photo_remote_id: 'uuid',
  cutout_remote_id: 'uuid',
  created_at: 'timestamptz',
  updated_at: 'timestamptz',
  deleted_at: 'timestamptz',
  name_edited_at: 'bigint',
  title_edited_at: 'bigint',
  kind_edited_at: 'bigint',
  category_edited_at: 'bigint',
  reason_edited_at: 'bigint',
  disposal_method_edited_at: 'bigint',
  price_edited_at: 'bigint',
  dates_edited_at: 'bigint',
  photo_edited_at: 'bigint',
};

export function convertToRow(exhibit: ExhibitRecord): ExhibitRow {
  const { id, number } = exhibit;
  if (exhibit.deletedAt !== null) {
    return { id, number, created_at: exhibit.createdAt, deleted_at: exhibit.deletedAt };
  }
  return {
    id,
    number,
    name: exhibit.name,
    kind: exhibit.kind,
    category: exhibit.category,
    is_category_edited: exhibit.isCategoryEdited,
    title: exhibit.title,
    is_title_edited: exhibit.isTitleEdited,
    reason_code: exhibit.reasonCode,
    reason_text: exhibit.reasonText,
    disposal_method: exhibit.disposalMethod,
    price_minor: exhibit.priceMinor,
    price_currency: exhibit.priceCurrency,
    bought_at: exhibit.boughtAt,
    last_used_at: exhibit.lastUsedAt,
    let_go_at: exhibit.letGoAt,
    photo_remote_id: exhibit.photoRemoteId,
    cutout_remote_id: exhibit.cutoutRemoteId,
    created_at: exhibit.createdAt,
    updated_at: exhibit.updatedAt,
    deleted_at: null,
    name_edited_at: exhibit.editedAt.name,
    title_edited_at: exhibit.editedAt.title,
    kind_edited_at: exhibit.editedAt.kind,
    category_edited_at: exhibit.editedAt.category,
    reason_edited_at: exhibit.editedAt.reason,
    disposal_method_edited_at: exhibit.editedAt.disposalMethod,
    price_edited_at: exhibit.editedAt.price,
    dates_edited_at: exhibit.editedAt.dates,
    photo_edited_at: exhibit.editedAt.photo,
  };
}

export function convertFromRow(row: ExhibitRow): ExhibitRecord {
  const { id, number } = row;
  if (row.deleted_at !== null) {
    return { id, number, createdAt: row.created_at, deletedAt: row.deleted_at };
  }
  return {
    id,
    number,
    name: row.name,
    kind: row.kind,
    category: row.category,
    isCategoryEdited: row.is_category_edited,
    title: row.title,
    isTitleEdited: row.is_title_edited,
    reasonCode: row.reason_code,
    reasonText: row.reason_text,
    disposalMethod: row.disposal_method,
    priceMinor: row.price_minor,
    priceCurrency: row.price_currency,
    boughtAt: row.bought_at,
    lastUsedAt: row.last_used_at,
    letGoAt: row.let_go_at,
    photoRemoteId: row.photo_remote_id,
    cutoutRemoteId: row.cutout_remote_id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: null,
    editedAt: {
      name: row.name_edited_at,
      title: row.title_edited_at,
      kind: row.kind_edited_at,
      category: row.category_edited_at,
      reason: row.reason_edited_at,
      disposalMethod: row.disposal_method_edited_at,
      price: row.price_edited_at,
      dates: row.dates_edited_at,
      photo: row.photo_edited_at,
    },
  };
}
