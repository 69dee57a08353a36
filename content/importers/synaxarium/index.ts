import { buildSynaxariumPackFiles } from '@/lib/synaxarium/synaxariumPack';
import type { PackImporter } from '../../packImporter';
import { queryKatameros } from '../katameros';
import { convertLifeToBlocks, formatLifeText } from './lifeText';

type SourceRow = { month: number; day: number; position: number; title: string; html: string };

const ARABIC_LIVES_QUERY = `
  SELECT Month AS month, Day AS day, "Order" AS position, Title AS title, Text AS html FROM Synaxarium
  WHERE LanguageId = 3 ORDER BY month, day, position
`;

export const importer: PackImporter = {
  sourceIds: ['katameros'],
  async buildPack(context) {
    const rows = await queryKatameros<SourceRow>(context, ARABIC_LIVES_QUERY);
    const lives = rows.map(({ month, day, position, title, html }) => ({
      id: `${month}-${day}-${position}`,
      month,
      day,
      title: formatLifeText(title).trim(),
      blocks: convertLifeToBlocks(html),
    }));
    return { recordCount: lives.length, files: buildSynaxariumPackFiles(lives) };
  },
};
