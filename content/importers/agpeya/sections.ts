import { convertSeptuagintPsalm } from '@/lib/bible/psalmNumbers';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { Block } from '@/lib/text/blocks';
import { createHeading, createParagraph, createRubric } from '../serviceText';

export type SectionRow = { prayer: string; key: string; title: string; content: string };

/** Titles that the source keeps inside the text of another section. */
const INLINE_TITLE = /^(البولس من رسالة|من إيمان الكنيسة$|تحليل آخر$)/;
const GOSPEL_REFERENCE = /^\(([^)]*\d[^)]*)\)$/;
const KYRIE_INSTRUCTION = /^ثم يُقال \((.+)\)(.+)41 مرة/;

/** The source files Psalm 56 under `psalm_65`. */
const PSALM_NUMBER_OVERRIDES: Record<string, number> = { psalm_65: 56 };

/** The Septuagint and the Hebrew numbers agree up to this psalm. */
const LAST_COMMON_PSALM_NUMBER = 8;

export function convertSection(row: SectionRow): Block[] {
  const body = convertSectionBody(row);
  // This section's title is the first sentence of the prayer.
  if (row.key === 'lords_prayer')
    return [createHeading('مقدمة كل ساعة'), createParagraph(row.title), ...body];
  return [createHeading(row.title || 'بدء الصلاة'), ...createPsalmReference(row.key), ...body];
}

export function convertSectionBody({ content }: SectionRow): Block[] {
  const lines = content.split('\\n').map((line) => line.trim());
  return lines.filter(Boolean).flatMap(convertLine);
}

function convertLine(line: string): Block[] {
  if (INLINE_TITLE.test(line)) return [createHeading(line)];

  const gospelReference = GOSPEL_REFERENCE.exec(line);
  if (gospelReference) return [createRubric(gospelReference[1])];

  const kyrie = KYRIE_INSTRUCTION.exec(line);
  if (!kyrie) return [createParagraph(line)];
  const [, greekText, arabicText] = kyrie;
  return [
    createHeading('كيرياليسون'),
    createRubric('تُقال 41 مرة:'),
    createParagraph(`${greekText} (${arabicText}).`),
  ];
}

/** The Agpeya numbers psalms as the Septuagint does, and the Bible as the Hebrew text does. */
function createPsalmReference(key: string): Block[] {
  const match = /^psalm_(\d+)/.exec(key);
  if (!match) return [];

  const psalmNumber = PSALM_NUMBER_OVERRIDES[key] ?? Number(match[1]);
  if (psalmNumber <= LAST_COMMON_PSALM_NUMBER) return [];
  return [
    { type: 'rubric', text: `في الكتاب المقدس: ${formatReference(convertSeptuagintPsalm(psalmNumber))}` },
  ];
}
