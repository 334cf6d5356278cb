import friends from './friends.json';
import home from './home.json';
import leaving from './leaving.json';
import loss from './loss.json';
import love from './love.json';
import now from './now.json';
import places from './places.json';
import school from './school.json';
import times from './times.json';
import turningPoints from './turningPoints.json';
import upbringing from './upbringing.json';
import work from './work.json';

export const MEMOIR_QUESTIONS = [
  friends,
  home,
  leaving,
  loss,
  love,
  now,
  places,
  school,
  times,
  turningPoints,
  upbringing,
  work,
].flat();
