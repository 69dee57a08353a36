import { CrossReferencesScreen } from '@/screens/crossReferences/CrossReferencesScreen';
import { TopicScreen } from '@/screens/topics/TopicScreen';
import { TopicsScreen } from '@/screens/topics/TopicsScreen';

export const atlasRoutes = {
  CrossReferences: { screen: CrossReferencesScreen, linking: 'cross-references/:passageId' },
  Topics: { screen: TopicsScreen, linking: 'topics' },
  Topic: { screen: TopicScreen, linking: 'topics/:topicId' },
};
