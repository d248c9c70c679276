import {
  getInviteEndpoint,
  joinHouseholdEndpoint,
  leaveHouseholdEndpoint,
  removeMemberEndpoint,
  renewInviteEndpoint,
} from '@sparegryde/domain/api/family';
import { getInvite } from '../controllers/family/get-invite';
import { joinHousehold } from '../controllers/family/join-household';
import { leaveHousehold } from '../controllers/family/leave-household';
import { removeMember } from '../controllers/family/remove-member';
import { renewInvite } from '../controllers/family/renew-invite';
import { createRoute, type Route } from './route';

export const familyRoutes: Route[] = [
  createRoute(getInviteEndpoint, getInvite),
  createRoute(renewInviteEndpoint, renewInvite),
  createRoute(joinHouseholdEndpoint, joinHousehold),
  createRoute(leaveHouseholdEndpoint, leaveHousehold),
  createRoute(removeMemberEndpoint, removeMember),
];
