import { CrossReferencesScreen } from '@/screens/crossReferences/CrossReferencesScreen';
import { PassageEntitiesScreen } from '@/screens/entities/PassageEntitiesScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonScreen } from '@/screens/people/PersonScreen';
import { PlaceScreen } from '@/screens/places/PlaceScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { TopicScreen } from '@/screens/topics/TopicScreen';
import { TopicsScreen } from '@/screens/topics/TopicsScreen';

export const atlasRoutes = {
  CrossReferences: { screen: CrossReferencesScreen, linking: 'cross-references/:passageId' },
  PassageEntities: { screen: PassageEntitiesScreen, linking: 'people-and-places/:passageId' },
  Topics: { screen: TopicsScreen, linking: 'topics' },
  Topic: { screen: TopicScreen, linking: 'topics/:topicId' },
  People: { screen: PeopleScreen, linking: 'people' },
  Person: { screen: PersonScreen, linking: 'people/:personId' },
  Places: { screen: PlacesScreen, linking: 'places' },
  Place: { screen: PlaceScreen, linking: 'places/:placeId' },
};
