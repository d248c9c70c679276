import { getFeedbackEntries } from '../../models/feedback';
import type { UserContext } from '../../request-context';
import { describeFeedback, type FeedbackResponse } from './describe-feedback';

export async function getFeedback({
  services,
  user,
  nowMs,
}: UserContext): Promise<FeedbackResponse> {
  return describeFeedback(await getFeedbackEntries(services.database, user.id), nowMs);
}
