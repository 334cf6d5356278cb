import cast from './cast.json';
import climax from './climax.json';
import crisis from './crisis.json';
import disruption from './disruption.json';
import ending from './ending.json';
import escalation from './escalation.json';
import opposition from './opposition.json';
import protagonist from './protagonist.json';
import reversal from './reversal.json';
import spark from './spark.json';
import want from './want.json';
import world from './world.json';

export const NOVEL_QUESTIONS = [
  cast,
  climax,
  crisis,
  disruption,
  ending,
  escalation,
  opposition,
  protagonist,
  reversal,
  spark,
  want,
  world,
].flat();
