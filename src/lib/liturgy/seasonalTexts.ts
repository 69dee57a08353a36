import {
  type ChurchDay,
  type DayPredicate,
  EASTER_OFFSETS,
  matchCopticDays,
  matchEasterOffsets,
  WEEKDAYS,
} from '../calendar/churchDay';
import { COPTIC_MONTHS, type CopticDate } from '../calendar/copticDate';
import { isInJonahFast, listAnnualFasts } from '../calendar/fasts';
import { type FeastRank, listAnnualFeasts } from '../calendar/feasts';
import { isInHolyFifty, isInNativitySeason } from '../calendar/seasons';
import type { ChoiceId } from './liturgyPack';

/** The first rule that matches the day names the option. */
type OptionRules = [optionId: string, occursOn: DayPredicate][];

const { palmSunday, covenantThursday, brightSaturday, lentStart, lastFridayOfLent } = EASTER_OFFSETS;

const isInLent = matchEasterOffsets(lentStart, lastFridayOfLent);
const isInTheophanySeason = matchCopticDays(COPTIC_MONTHS.toba, 11, 12);

const FRACTION_RULES: OptionRules = [
  ['fraction-palm-sunday-father', matchEasterOffsets(palmSunday)],
  ['fraction-isaac-sacrifice', matchEasterOffsets(covenantThursday)],
  ['fraction-saturday-of-joy-son', matchEasterOffsets(brightSaturday)],
  ['fraction-resurrection-pentecost-father', isInHolyFifty],
  ['fraction-nativity-fast-feast', isInNativitySeason],
  ['fraction-epiphany-father', isInTheophanySeason],
  ['fraction-lordly-feasts-son', matchFeastRanks('major', 'minor')],
  ['fraction-great-lent-father', (day) => isInLent(day) || isInJonahFast(day)],
  ['fraction-angels-virgin', matchFeastRanks('marian')],
  ['fraction-nativity-fast-feast', matchFast('nativityFast')],
  ['fraction-apostles-fast-son', matchFast('apostlesFast')],
  ['fraction-virgin-fast-feasts', matchFast('virginFast')],
];

const ASPASMOS_RULES: OptionRules = [
  ['aspasmos-adam-resurrection', isInHolyFifty],
  ['aspasmos-adam-nativity', isInNativitySeason],
  ['aspasmos-adam-lent-nineveh', (day) => isInLent(day) || isInJonahFast(day)],
  [
    'aspasmos-adam-kiahk-sundays',
    ({ coptic, weekday }) => coptic.month === COPTIC_MONTHS.kiahk && weekday === WEEKDAYS.sunday,
  ],
];

/** Returns the option of each choice that the Euchologion appoints for the day. */
export function selectSeasonalOptions(day: ChurchDay): Record<ChoiceId, string> {
  return {
    fraction: selectOption(FRACTION_RULES, day),
    aspasmos: selectOption(ASPASMOS_RULES, day),
    litany: selectLitany(day.coptic),
  };
}

function selectOption(rules: OptionRules, day: ChurchDay): string {
  return rules.find(([, occursOn]) => occursOn(day))?.[0] ?? 'annual';
}

/** The three seasons of the Nile: the flood, sowing and harvest. */
function selectLitany(date: CopticDate): string {
  if (isOnOrAfter(date, COPTIC_MONTHS.baouna, 12)) return 'waters';
  if (isOnOrAfter(date, COPTIC_MONTHS.toba, 11)) return 'fruits';
  if (isOnOrAfter(date, COPTIC_MONTHS.baba, 10)) return 'crops';
  return 'waters';
}

function isOnOrAfter(date: CopticDate, month: number, day: number): boolean {
  return date.month > month || (date.month === month && date.day >= day);
}

function matchFast(fastId: string): DayPredicate {
  return (day) => listAnnualFasts(day).some(({ id }) => id === fastId);
}

function matchFeastRanks(...ranks: FeastRank[]): DayPredicate {
  return (day) => listAnnualFeasts(day).some(({ rank }) => ranks.includes(rank));
}
