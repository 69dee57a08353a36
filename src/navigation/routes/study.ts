import { CommentaryScreen } from '@/screens/commentary/CommentaryScreen';

export const studyRoutes = {
  Commentary: { screen: CommentaryScreen, linking: 'commentary/:passageId' },
};
