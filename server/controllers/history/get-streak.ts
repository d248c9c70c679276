import type { getStreakEndpoint } from '@sparegryde/domain/api/history';
import { calculateStreak } from '@sparegryde/domain/streak';
import { getCurrentWeekId } from '@sparegryde/domain/week';
import { listActiveWeekIds } from '../../models/streaks';
import type { Controller } from '../../routes/route';

export const getStreak: Controller<typeof getStreakEndpoint> = async ({ services, user, nowMs }) =>
  calculateStreak(await listActiveWeekIds(services.database, user.id), getCurrentWeekId(nowMs));
