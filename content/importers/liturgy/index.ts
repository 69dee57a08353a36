import { FRACTIONS_DOCUMENT_ID, SERVICE_IDS } from '@/lib/liturgy/liturgyPack';
import { buildDocumentFiles, type ServiceDocument } from '@/lib/liturgy/servicePacks';
import { OWN_FRACTION_TITLES } from '../../data/liturgy/layout';
import type { PackContent, PackImporter } from '../../packImporter';
import { createHeading } from '../serviceText';
import { convertSeasonalText, splitFractionSection } from './choices';
import { orderSections } from './sectionOrder';
import { convertSection, SEASONAL_LITANY_KEY } from './sections';
import { readEuchologion, type SeasonalTexts, type SourceSection } from './source';

export const importer: PackImporter = {
  sourceIds: ['euchologion'],
  async buildPack(context) {
    const { services, seasonalTexts } = readEuchologion(context.getSourceDirectory('euchologion'));
    const allSections = Object.values(services).flatMap(({ sections }) => sections);
    const seasonalLitany = allSections
      .flatMap(({ blocks }) => blocks)
      .find((block) => block.seasonal_variable?.key === SEASONAL_LITANY_KEY);
    if (!seasonalLitany) throw new Error(`source must contain the variable "${SEASONAL_LITANY_KEY}"`);

    const files: PackContent['files'] = buildDocumentFiles([
      buildFractionsDocument(allSections, seasonalTexts),
    ]);
    for (const serviceId of SERVICE_IDS) {
      const sections = orderSections(serviceId, services[serviceId].sections, seasonalLitany);
      files[serviceId] = sections.flatMap((section) => convertSection(section, seasonalTexts));
    }
    return { recordCount: Object.keys(files).length, files };
  },
};

function buildFractionsDocument(sections: SourceSection[], { fractions }: SeasonalTexts): ServiceDocument {
  const ownFractions = sections
    .filter(({ id }) => id in OWN_FRACTION_TITLES)
    .map((section) => splitFractionSection(section).fraction);
  const options = [...ownFractions, ...fractions.map(convertSeasonalText)];
  return {
    id: FRACTIONS_DOCUMENT_ID,
    title: 'صلوات القسمة',
    blocks: options.flatMap(({ title, blocks }) => [createHeading(title), ...blocks]),
  };
}
