import { z } from 'zod';

/** Lower-cased because PostgreSQL returns UUIDs in lower case. */
export const uuidSchema = z.guid().toLowerCase();

/** For a string that becomes a query parameter, in which PostgreSQL refuses U+0000. */
export const sanitizedStringSchema = z.string().overwrite(value => value.replaceAll('\0', '').toWellFormed());

/** `z.coerce.number()` would read an empty string as 0. */
export const integerStringSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a non-negative integer')
  .transform(Number);

export const bookKindSchema = z.enum(['memoir', 'familyHistory', 'livedExperience', 'novel']).meta({ id: 'BookKind' });
