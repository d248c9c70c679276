import { systemClock } from '@sparegryde/domain/clock';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { defineSecret, defineString } from 'firebase-functions/params';
import { parseConfiguration } from './configuration';
import { createFunctions } from './create-functions';
import { openDatabase } from './models/collection';
import { createSmtpMailer } from './services/mailer';
import { rejectingReceiptVerifier } from './services/receipt-verifier';
import type { Services } from './services/services';
import { createCloudTaskQueue } from './services/task-queue';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes.' });
const flyerSources = defineString('FLYER_SOURCES', {
  description: 'JSON with the address and format of each chain’s flyer.',
});

function createServices(): Services {
  const configuration = parseConfiguration({
    SMTP_URL: smtpUrl.value(),
    MAIL_FROM: mailFrom.value(),
    FLYER_SOURCES: flyerSources.value(),
  });
  const app = initializeApp();
  return {
    auth: getAuth(app),
    authClock: systemClock,
    clock: systemClock,
    database: openDatabase(app),
    flyerSources: configuration.FLYER_SOURCES,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    receiptVerifier: rejectingReceiptVerifier,
    taskQueue: createCloudTaskQueue(app),
  };
}

let services: Services | undefined;

export const {
  handleApiRequest,
  generatePlan,
  cheapestWeek,
  swapDish,
  joinHousehold,
  issueToken,
  importFlyers,
  processUserPage,
} = createFunctions(() => (services ??= createServices()), [smtpUrl]);
