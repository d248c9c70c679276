import {
  getProfileEndpoint,
  saveHouseholdEndpoint,
  updateProfileEndpoint,
} from '@sparegryde/domain/api/profile';
import { getProfile } from '../controllers/profile/get-profile';
import { saveHousehold } from '../controllers/profile/save-household';
import { updateProfile } from '../controllers/profile/update-profile';
import { createRoute, type Route } from './route';

export const profileRoutes: Route[] = [
  createRoute(getProfileEndpoint, getProfile),
  createRoute(updateProfileEndpoint, updateProfile),
  createRoute(saveHouseholdEndpoint, saveHousehold),
];
