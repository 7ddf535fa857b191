import { z } from 'zod';

import { idSchema, timestampSchema } from '../../domain/commonSchemas';
import { companySchema, settingsSchema } from '../../domain/settings';

export const ARCHIVE_FORMAT = 'loadstead';
export const ARCHIVE_VERSION = 1;

const BYTES_PER_MIB = 1024 * 1024;

/** The count and the total stay inside what a ZIP without the ZIP64 extension can address. */
export const archiveLimits = {
  entryCount: 60_000,
  directoryBytes: 16 * BYTES_PER_MIB,
  jsonBytes: 16 * BYTES_PER_MIB,
  imageBytes: 32 * BYTES_PER_MIB,
  unpackedBytes: 4000 * BYTES_PER_MIB,
} as const;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const IMAGE_ENTRY_PREFIX = 'images/';

export type ArchivedRecordKind = 'project' | 'equipment';

/** Entries are numbered, because ids that differ only in case collide when a ZIP is unpacked. */
export function getRecordEntryName(kind: ArchivedRecordKind, index: number): string {
  return `${kind === 'project' ? 'projects' : 'equipment'}/${index + 1}.json`;
}

/** The part of the manifest that no version may change. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().min(1),
});

export const archivedPreferencesSchema = z.object({
  settings: settingsSchema.optional(),
  company: companySchema.optional(),
});
export type ArchivedPreferences = z.infer<typeof archivedPreferencesSchema>;

const idListSchema = z
  .array(idSchema)
  .refine((ids) => new Set(ids).size === ids.length, 'ids must be unique');

export const manifestSchema = manifestHeaderSchema.extend({
  kind: z.enum(['project', 'backup']),
  createdAt: timestampSchema,
  projectIds: idListSchema,
  equipmentIds: idListSchema,
  /** The sender's setting, which airflows depend on. */
  supplyDeltaF: settingsSchema.shape.supplyDeltaF.optional(),
  /** Empty in a project file. */
  preferences: archivedPreferencesSchema,
  /** How many records the sender's device could not read. */
  omittedRecordCount: z.int().min(0),
});
export type Manifest = z.infer<typeof manifestSchema>;
