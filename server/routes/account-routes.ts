import {
  deleteAccountEndpoint,
  exportAccountEndpoint,
  issueTokenEndpoint,
  requestSignInCodeEndpoint,
  requestStudentCodeEndpoint,
  verifyStudentEndpoint,
} from '@sparegryde/domain/api/account';
import { deleteAccount } from '../controllers/account/delete-account';
import { exportAccount } from '../controllers/account/export-account';
import { issueToken } from '../controllers/account/issue-token';
import { requestSignInCode } from '../controllers/account/request-sign-in-code';
import { requestStudentCode } from '../controllers/account/request-student-code';
import { verifyStudent } from '../controllers/account/verify-student';
import { createRoute, type Route } from './route';

export const accountRoutes: Route[] = [
  createRoute(requestSignInCodeEndpoint, requestSignInCode),
  createRoute(issueTokenEndpoint, issueToken),
  createRoute(requestStudentCodeEndpoint, requestStudentCode),
  createRoute(verifyStudentEndpoint, verifyStudent),
  createRoute(exportAccountEndpoint, exportAccount),
  createRoute(deleteAccountEndpoint, deleteAccount),
];
