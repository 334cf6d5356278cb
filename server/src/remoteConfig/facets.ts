// The app's test/serverParity.test.ts compares these with the app's facets, so this module must import nothing.
export const FACETS = [
  'setting',
  'people',
  'event',
  'dialogue',
  'senses',
  'feeling',
  'stakes',
  'aftermath',
  'reflection',
] as const;
