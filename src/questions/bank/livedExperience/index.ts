import change from './change.json';
import dailyLife from './dailyLife.json';
import firstSigns from './firstSigns.json';
import helpers from './helpers.json';
import humour from './humour.json';
import institutions from './institutions.json';
import lifeBefore from './lifeBefore.json';
import money from './money.json';
import naming from './naming.json';
import now from './now.json';
import setbacks from './setbacks.json';
import telling from './telling.json';

export const LIVED_EXPERIENCE_QUESTIONS = [
  change,
  dailyLife,
  firstSigns,
  helpers,
  humour,
  institutions,
  lifeBefore,
  money,
  naming,
  now,
  setbacks,
  telling,
].flat();
