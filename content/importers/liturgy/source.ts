import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ServiceId } from '@/lib/liturgy/liturgyPack';
import type { SpeakerRole } from '@/lib/text/blocks';
import corrections from '../../data/liturgy/corrections.json';
import { applyCorrections } from '../corrections';

export type SourceSpeaker = SpeakerRole | 'all';

export type SourceBlock = {
  speaker: SourceSpeaker | null;
  rubric: string | null;
  arabic: string | null;
  coptic_transliteration_arabic_letters: string | null;
  reading_key?: string | null;
  seasonal_variable?: SourceVariable | null;
};

export type SourceVariable = { key: string; label_ar: string; options: Record<string, SourceBlock[]> };

export type SourceSection = { id: string; title_ar: string; blocks: SourceBlock[] };

export type SeasonalTexts = { fractions: SourceSection[]; aspasmos: SourceSection[] };

type Euchologion = {
  services: Record<ServiceId, { sections: SourceSection[] }>;
  seasonalTexts: SeasonalTexts;
};

export function readEuchologion(directory: string): Euchologion {
  function readSourceFile<T>(name: string): T {
    return JSON.parse(readFileSync(path.join(directory, `lit-${name}.json`), 'utf8'));
  }

  const euchologion: Euchologion = {
    services: {
      vespers: readSourceFile('vesper-final-5484d24fafce'),
      matins: readSourceFile('matins-final-85c0239a7836'),
      basil: readSourceFile('basil-final-11eba89482d1'),
      gregory: readSourceFile('gregory-final-9948689fe0dc'),
      cyril: readSourceFile('cyril-final-3f4bc6260d65'),
    },
    seasonalTexts: readSourceFile('seasonal-fractions-09db40e9b29d'),
  };
  return applyCorrections(euchologion, corrections);
}
