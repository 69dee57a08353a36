import { SIGN_IN_REDIRECT_PATH } from '@/lib/account/signInProtocol';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { BlockedUsersScreen } from '@/screens/account/BlockedUsersScreen';
import { RenameAccountScreen } from '@/screens/account/RenameAccountScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { CircleMembersScreen } from '@/screens/circles/CircleMembersScreen';
import { CircleScreen } from '@/screens/circles/CircleScreen';
import { CirclesScreen } from '@/screens/circles/CirclesScreen';
import { CreateCircleScreen } from '@/screens/circles/CreateCircleScreen';
import { EditCircleScreen } from '@/screens/circles/EditCircleScreen';
import { JoinCircleScreen } from '@/screens/circles/JoinCircleScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { AddRequestUpdateScreen } from '@/screens/prayer/AddRequestUpdateScreen';
import { ComposeRequestScreen } from '@/screens/prayer/ComposeRequestScreen';
import { EditRequestScreen } from '@/screens/prayer/EditRequestScreen';
import { MyRequestsScreen } from '@/screens/prayer/MyRequestsScreen';
import { PrayerRequestScreen } from '@/screens/prayer/PrayerRequestScreen';
import { ReportQueueScreen } from '@/screens/prayer/ReportQueueScreen';

export const networkRoutes = {
  // Android also hands the sign-in redirect to the navigator. The alias keeps the user on this screen.
  SignIn: { screen: SignInScreen, linking: { path: 'sign-in', alias: [SIGN_IN_REDIRECT_PATH] } },
  Account: { screen: AccountScreen, linking: 'account' },
  RenameAccount: { screen: RenameAccountScreen, linking: 'account/name' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'account/blocked' },
  ComposeRequest: { screen: ComposeRequestScreen, linking: 'requests/new' },
  MyRequests: { screen: MyRequestsScreen, linking: 'requests/mine' },
  PrayerRequest: { screen: PrayerRequestScreen, linking: 'request/:requestId' },
  EditRequest: { screen: EditRequestScreen, linking: 'request/:requestId/edit' },
  AddRequestUpdate: { screen: AddRequestUpdateScreen, linking: 'request/:requestId/update' },
  ReportQueue: { screen: ReportQueueScreen, linking: 'reports' },
  Circles: { screen: CirclesScreen, linking: 'circles' },
  CreateCircle: { screen: CreateCircleScreen, linking: 'circles/new' },
  JoinCircle: { screen: JoinCircleScreen, linking: 'circles/join' },
  Circle: { screen: CircleScreen, linking: 'circle/:circleId' },
  EditCircle: { screen: EditCircleScreen, linking: 'circle/:circleId/edit' },
  CircleMembers: { screen: CircleMembersScreen, linking: 'circle/:circleId/members' },
  Inbox: { screen: InboxScreen, linking: 'inbox' },
};
