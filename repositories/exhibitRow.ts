import type { exhibits } from '@/database/schema';
import type { ExhibitFiles, ExhibitRecord } from '@/domain/exhibits/exhibit';
import { normalizeText } from '@/domain/text/normalizeText';

type ExhibitRow = typeof exhibits.$inferSelect;

/** Names every column: spreading `record` and `files` would take a tenth of the time of a pull. */
export function buildExhibitRow(record: ExhibitRecord, files: ExhibitFiles): ExhibitRow {
  const { name, title, reasonText } = record;
  const nameAndTitle = title.includes(name) ? title : `${name} ${title}`;
  return {
    id: record.id,
    number: record.number,
    name,
    title,
    isTitleEdited: record.isTitleEdited,
    kind: record.kind,
    category: record.category,
    isCategoryEdited: record.isCategoryEdited,
    reasonCode: record.reasonCode,
    reasonText,
    disposalMethod: record.disposalMethod,
    priceMinor: record.priceMinor,
    priceCurrency: record.priceCurrency,
    boughtAt: record.boughtAt,
    lastUsedAt: record.lastUsedAt,
    letGoAt: record.letGoAt,
    photoRemoteId: record.photoRemoteId,
    cutoutRemoteId: record.cutoutRemoteId,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    editedAt: record.editedAt,
    photoFileName: files.photoFileName,
    photoThumbnailFileName: files.photoThumbnailFileName,
    cutoutFileName: files.cutoutFileName,
    cutoutThumbnailFileName: files.cutoutThumbnailFileName,
    normalizedName: normalizeText(name),
    normalizedText: normalizeText(`${nameAndTitle} ${reasonText ?? ''}`),
  };
}
