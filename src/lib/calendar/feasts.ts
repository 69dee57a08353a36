import {
  type ChurchDay,
  type DayPredicate,
  EASTER_OFFSETS,
  isNativity,
  matchCopticDays,
  matchEasterOffsets,
} from './churchDay';
import { COPTIC_MONTHS } from './copticDate';

/** `major` and `minor` are the fourteen feasts of the Lord. A `holyDay` is solemn, not festive. */
export type FeastRank = 'major' | 'minor' | 'general' | 'holyDay' | 'marian' | 'monthly';

export type Feast = { id: string; name: string; rank: FeastRank; occursOn: DayPredicate };

const { thout, kiahk, toba, amshir, baramhat, bashans, baouna, abib, mesra } = COPTIC_MONTHS;

export const isTheophany = matchCopticDays(toba, 11);
const isAnnunciationDate = matchCopticDays(baramhat, 29);
const isNearEaster = matchEasterOffsets(EASTER_OFFSETS.lastFridayOfLent, EASTER_OFFSETS.easterMonday);

/** The feast is not celebrated, and not transferred, from the last Friday of Lent to Easter Monday. */
export function isAnnunciationOmitted(day: ChurchDay): boolean {
  return isAnnunciationDate(day) && isNearEaster(day);
}

export function isMonthlyFeastOfTheLord({ coptic }: ChurchDay): boolean {
  return coptic.day === 29 && coptic.month !== toba && coptic.month !== amshir;
}

const ROWS: [id: string, name: string, rank: FeastRank, occursOn: DayPredicate][] = [
  ['annunciation', 'عيد البشارة', 'major', (day) => isAnnunciationDate(day) && !isNearEaster(day)],
  ['nativity', 'عيد الميلاد المجيد', 'major', isNativity],
  ['theophany', 'عيد الغطاس', 'major', isTheophany],
  ['palmSunday', 'أحد الشعانين', 'major', matchEasterOffsets(EASTER_OFFSETS.palmSunday)],
  ['easter', 'عيد القيامة المجيد', 'major', matchEasterOffsets(EASTER_OFFSETS.easter)],
  ['ascension', 'عيد الصعود', 'major', matchEasterOffsets(EASTER_OFFSETS.ascension)],
  ['pentecost', 'عيد العنصرة', 'major', matchEasterOffsets(EASTER_OFFSETS.pentecost)],
  ['circumcision', 'عيد الختان', 'minor', matchCopticDays(toba, 6)],
  ['cana', 'عيد عرس قانا الجليل', 'minor', matchCopticDays(toba, 13)],
  ['presentation', 'عيد دخول المسيح الهيكل', 'minor', matchCopticDays(amshir, 8)],
  ['covenantThursday', 'خميس العهد', 'minor', matchEasterOffsets(EASTER_OFFSETS.covenantThursday)],
  ['thomasSunday', 'أحد توما', 'minor', matchEasterOffsets(EASTER_OFFSETS.thomasSunday)],
  ['entryIntoEgypt', 'عيد دخول المسيح أرض مصر', 'minor', matchCopticDays(bashans, 24)],
  ['transfiguration', 'عيد التجلي', 'minor', matchCopticDays(mesra, 13)],
  ['nayrouz', 'عيد النيروز', 'general', matchCopticDays(thout, 1)],
  ['cross', 'عيد الصليب', 'general', matchCopticDays(thout, 17, 19)],
  ['cross', 'عيد الصليب', 'general', matchCopticDays(baramhat, 10)],
  ['apostles', 'عيد الرسل', 'general', matchCopticDays(abib, 5)],
  ['jonahFeast', 'فصح يونان', 'general', matchEasterOffsets(EASTER_OFFSETS.jonahFeast)],
  ['lastFridayOfLent', 'جمعة ختام الصوم', 'holyDay', matchEasterOffsets(EASTER_OFFSETS.lastFridayOfLent)],
  ['lazarusSaturday', 'سبت لعازر', 'holyDay', matchEasterOffsets(EASTER_OFFSETS.lazarusSaturday)],
  ['goodFriday', 'الجمعة العظيمة', 'holyDay', matchEasterOffsets(EASTER_OFFSETS.goodFriday)],
  ['brightSaturday', 'سبت النور', 'holyDay', matchEasterOffsets(EASTER_OFFSETS.brightSaturday)],
  ['virginConception', 'البشارة بميلاد العذراء', 'marian', matchCopticDays(mesra, 7)],
  ['virginNativity', 'عيد ميلاد العذراء', 'marian', matchCopticDays(bashans, 1)],
  ['virginPresentation', 'عيد دخول العذراء الهيكل', 'marian', matchCopticDays(kiahk, 3)],
  ['dormition', 'عيد نياحة العذراء', 'marian', matchCopticDays(toba, 21)],
  ['assumption', 'عيد صعود جسد العذراء', 'marian', matchCopticDays(mesra, 16)],
  ['virginOfPhilippi', 'عيد العذراء حالّة الحديد', 'marian', matchCopticDays(baouna, 21)],
  ['virginOfZeitoun', 'عيد ظهور العذراء بالزيتون', 'marian', matchCopticDays(baramhat, 24)],
  ['monthlyMichael', 'تذكار رئيس الملائكة ميخائيل', 'monthly', ({ coptic }) => coptic.day === 12],
  ['monthlyVirgin', 'تذكار السيدة العذراء', 'monthly', ({ coptic }) => coptic.day === 21],
  ['monthlyLord', 'تذكار البشارة والميلاد والقيامة', 'monthly', isMonthlyFeastOfTheLord],
];

const FEASTS: Feast[] = ROWS.map(([id, name, rank, occursOn]) => ({ id, name, rank, occursOn }));
const ANNUAL_FEASTS = FEASTS.filter(({ rank }) => rank !== 'monthly');
const MONTHLY_FEASTS = FEASTS.filter(({ rank }) => rank === 'monthly');

/** The highest rank comes first. */
export function listAnnualFeasts(day: ChurchDay): Feast[] {
  return ANNUAL_FEASTS.filter((feast) => feast.occursOn(day));
}

/** The annual feasts that the monthly commemoration of the same date would only repeat. */
const COMMEMORATED_FEAST_IDS = ['annunciation', 'nativity', 'easter', 'dormition', 'virginOfPhilippi'];

/** Returns the annual feasts of `day`, then its monthly commemoration. */
export function listFeasts(day: ChurchDay): Feast[] {
  const annualFeasts = listAnnualFeasts(day);
  if (isAnnunciationDate(day) || annualFeasts.some(({ id }) => COMMEMORATED_FEAST_IDS.includes(id))) {
    return annualFeasts;
  }
  return [...annualFeasts, ...MONTHLY_FEASTS.filter((feast) => feast.occursOn(day))];
}
