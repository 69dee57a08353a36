import type { Relation } from '@/lib/people/person';

type RelationContext = { isFemale: boolean; relativeCount: number };

function formatRelation(relation: Relation, { isFemale, relativeCount }: RelationContext): string {
  const [spouse, spouses] = isFemale ? ['الزوج', 'الأزواج'] : ['الزوجة', 'الزوجات'];
  const parent = isFemale ? 'والدة' : 'والد';
  const labels: Record<Relation, string> = {
    father: 'الأب',
    mother: 'الأم',
    betrothed: isFemale ? 'خطيبها' : 'خطيبته',
    spouse: relativeCount === 1 ? spouse : spouses,
    child: relativeCount === 1 ? parent : 'الأبناء',
    sibling: 'الإخوة',
  };
  return labels[relation];
}

export const peopleStrings = {
  title: 'شخصيات الكتاب',
  sectionTitle: 'الأشخاص',
  search: 'ابحث باسم شخص',
  family: 'العائلة',
  formatRelation,
};
