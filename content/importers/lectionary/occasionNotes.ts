import type { OccasionNotes } from '@/lib/lectionary/lectionaryPack';
import type { ImportContext } from '../../packImporter';
import { queryKatameros } from '../katameros';

const NOTES_QUERY = `
  SELECT Name AS name, Description AS note FROM Feasts
  JOIN FeastsTranslations ON FeastId = Id WHERE LanguageId = 3
  UNION ALL
  SELECT Name, Description FROM Fasts
  JOIN FastsTranslations ON FastId = Id WHERE LanguageId = 3
`;

/** The id in `src/lib/calendar` of each feast and fast, by its name in the source. */
const OCCASION_IDS: Record<string, string> = {
  Annunciation: 'annunciation',
  Christmas: 'nativity',
  Theophany: 'theophany',
  PalmSunday: 'palmSunday',
  Easter: 'easter',
  Ascension: 'ascension',
  Pentecost: 'pentecost',
  Circumcision: 'circumcision',
  WeddingofCana: 'cana',
  TempleEntrance: 'presentation',
  PaschaThursday: 'covenantThursday',
  ThomasSunday: 'thomasSunday',
  EgyptEntrance: 'entryIntoEgypt',
  Transfiguration: 'transfiguration',
  Nayrouz: 'nayrouz',
  Cross: 'cross',
  Apostles: 'apostles',
  Jonas: 'jonahFeast',
  LazarusSaturday: 'lazarusSaturday',
  PaschaFriday: 'goodFriday',
  PaschaSaturday: 'brightSaturday',
  StMaryAssumption: 'assumption',
  NativityParamoun: 'nativityParamoun',
  TheophanyParamoun: 'theophanyParamoun',
  NativityFast: 'nativityFast',
  NinevehFast: 'jonahFast',
  GreatFast: 'greatFast',
  ApostlesFast: 'apostlesFast',
  StMaryFast: 'virginFast',
};

export async function readOccasionNotes(context: ImportContext): Promise<OccasionNotes> {
  const rows = await queryKatameros<{ name: string; note: string }>(context, NOTES_QUERY);
  const knownRows = rows.filter(({ name }) => name in OCCASION_IDS);
  return Object.fromEntries(knownRows.map(({ name, note }) => [OCCASION_IDS[name], note]));
}
