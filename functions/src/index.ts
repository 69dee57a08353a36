// The options apply only to functions that are defined after them.
import './shared/globalOptions';

export { cleanUpDeletedUser } from './account/cleanUpDeletedUser';
export { deleteAccount } from './account/deleteAccount';
export { propagateDisplayName } from './account/propagateDisplayName';

export { cleanUpDeletedCircle } from './circles/cleanUpDeletedCircle';
export { createCircle } from './circles/createCircle';
export { deleteCircle } from './circles/deleteCircle';
export { joinCircleByCode } from './circles/joinCircleByCode';
export { joinPublicCircle } from './circles/joinPublicCircle';
export { leaveCircle } from './circles/leaveCircle';
export { regenerateInviteCode } from './circles/regenerateInviteCode';
export { removeCircleMember } from './circles/removeCircleMember';
export { transferCircleOwnership } from './circles/transferCircleOwnership';

export { reportContent } from './moderation/reportContent';
export { resolveReports } from './moderation/resolveReports';

export { addComment } from './prayer/addComment';
export { addRequestUpdate } from './prayer/addRequestUpdate';
export { cleanUpDeletedRequest } from './prayer/cleanUpDeletedRequest';
export { countReaction } from './prayer/countReaction';
export { createPrayerRequest } from './prayer/createPrayerRequest';
export { deleteComment } from './prayer/deleteComment';
export { deletePrayerRequest } from './prayer/deletePrayerRequest';
export { editPrayerRequest } from './prayer/editPrayerRequest';
export { setRequestAnswered } from './prayer/setRequestAnswered';

export { exchangeAuthorizationCode } from './signIn/exchangeAuthorizationCode';
export { signIn } from './signIn/signIn';
