import couples from './couples.json';
import customs from './customs.json';
import inheritance from './inheritance.json';
import legends from './legends.json';
import livelihoods from './livelihoods.json';
import moves from './moves.json';
import objects from './objects.json';
import origins from './origins.json';
import relatives from './relatives.json';
import silences from './silences.json';
import sources from './sources.json';
import upheaval from './upheaval.json';

export const FAMILY_HISTORY_QUESTIONS = [
  couples,
  customs,
  inheritance,
  legends,
  livelihoods,
  moves,
  objects,
  origins,
  relatives,
  silences,
  sources,
  upheaval,
].flat();
