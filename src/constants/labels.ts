import type { BookKind } from '../domain/entities';

export const KIND_LABELS: Record<BookKind, string> = {
  memoir: 'Memoir',
  familyHistory: 'Family history',
  livedExperience: 'Lived experience',
  novel: 'Novel',
};
