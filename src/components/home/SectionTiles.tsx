import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { TILE_TONES } from '@/constants/palettes';
import { SECTION_ICONS, type SectionName } from '@/constants/sections';
import { sectionStrings } from '@/constants/strings/home';

export function SectionTiles({ title, sections }: { title?: string; sections: SectionName[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <TileGrid>
        {sections.map((section, index) => (
          <Tile
            key={section}
            {...sectionStrings[section]}
            icon={SECTION_ICONS[section]}
            tone={TILE_TONES[index % TILE_TONES.length]}
            onPress={() => navigation.dispatch(CommonActions.navigate(section))}
          />
        ))}
      </TileGrid>
    </>
  );
}
