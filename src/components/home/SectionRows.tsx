import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SECTION_ICONS, type SectionName } from '@/constants/sections';
import { sectionStrings } from '@/constants/strings/home';

export function SectionRows({ sections }: { sections: SectionName[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      {sections.map((section) => (
        <ListRow
          key={section}
          {...sectionStrings[section]}
          icon={SECTION_ICONS[section]}
          onPress={() => navigation.dispatch(CommonActions.navigate(section))}
        />
      ))}
    </ListGroup>
  );
}
