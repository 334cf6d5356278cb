import type { BookKind } from './entities';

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

export type Facet = (typeof FACETS)[number];

/** The theme tag of scene questions, which fit any moment. */
export const SCENE_THEME = 'scene';

/** Theme tags with their display names, in the order of a typical book of each kind. */
export const THEME_LABELS: Record<BookKind, Record<string, string>> = {
  memoir: {
    home: 'Home',
    upbringing: 'Who raised you',
    school: 'School',
    leaving: 'Leaving',
    work: 'Work',
    love: 'Love',
    friends: 'Friends',
    places: 'Places',
    times: 'The times',
    turningPoints: 'Turning points',
    loss: 'Loss',
    now: 'Now',
  },
  familyHistory: {
    objects: 'Objects',
    relatives: 'Who is who',
    origins: 'Origins',
    moves: 'Moves',
    livelihoods: 'Livelihoods',
    couples: 'Couples',
    upheaval: 'Upheaval',
    customs: 'Customs',
    legends: 'Legends',
    silences: 'Silences',
    sources: 'Sources',
    inheritance: 'Inheritance',
  },
  livedExperience: {
    lifeBefore: 'Life before',
    firstSigns: 'First signs',
    naming: 'Naming it',
    telling: 'Telling people',
    dailyLife: 'Daily life',
    institutions: 'Institutions',
    money: 'Money',
    helpers: 'Who helped',
    humour: 'Humour',
    setbacks: 'Setbacks',
    change: 'Change',
    now: 'Now',
  },
  novel: {
    spark: 'Spark',
    protagonist: 'Protagonist',
    want: 'Want',
    opposition: 'Opposition',
    cast: 'Cast',
    world: 'World',
    disruption: 'Disruption',
    escalation: 'Escalation',
    reversal: 'Reversal',
    crisis: 'Crisis',
    climax: 'Climax',
    ending: 'Ending',
  },
};

export interface Question {
  id: string;
  kinds: BookKind[];
  /** Capture asks `core` questions; Gaps offers the other two. */
  role: 'core' | 'followUp' | 'scene';
  text: string;
  hint: string;
  /** The title of the moment that starring an answer creates. */
  label: string;
  tags: [theme: string, facet: Facet];
  order: number;
  isSensitive?: boolean;
  /** Whether the question can be answered again for another person or character. */
  isRepeatable?: boolean;
}
