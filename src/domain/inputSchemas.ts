import { z } from 'zod';

import { MAX_MOMENT_TITLE_LENGTH, MAX_NAME_LENGTH, MAX_QUESTION_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';

export type LineSchema = z.ZodType<string, string>;

/** A single line of at most `maxLength` code points. Pasted line breaks and repeated spaces become one space. */
function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .refine(text => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const titleSchema = createLineSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title. You can change it later.');
export const momentTitleSchema = createLineSchema(MAX_MOMENT_TITLE_LENGTH).min(1, 'Give the moment a few words.');
export const questionSchema = createLineSchema(MAX_QUESTION_LENGTH).min(1, 'Enter your question.');
export const subjectNameSchema = createLineSchema(MAX_NAME_LENGTH).min(1, 'Enter their name.');
export const authorNameSchema = createLineSchema(MAX_NAME_LENGTH);
