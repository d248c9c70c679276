import {
  getPrepSessionId,
  storageSchema,
  type PrepSession,
} from '@sparegryde/domain/schemas/prep-session';
import countBy from 'lodash/countBy';
import max from 'lodash/max';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/use-date-format';
import { useIsOnline } from '../../stores/network-store';
import { usePrepSessionStore } from '../../stores/prep-session-store';
import { Badge } from '../ui/badge';
import { Notice } from '../ui/notice';
import { DishList } from './dish-list';
import { STORAGE_ICONS } from './equipment-icons';
import { StatusCard } from './status-card';
import { ThawReminderOffer } from './thaw-reminder-offer';

export function FinishedNight({ session }: { session: PrepSession }): ReactElement {
  const { t } = useTranslation('prep');
  const { formatDateWithWeekday } = useDateFormat();
  const isOnline = useIsOnline();
  const isUnsynced = usePrepSessionStore(({ unsyncedIds }) =>
    unsyncedIds.includes(getPrepSessionId(session)),
  );
  const { night, dishes, labels } = session;
  const boxCounts = countBy(labels, 'storage');
  const cookedDate = max(labels.map((label) => label.cookedDate)) ?? '';
  return (
    <>
      {isUnsynced && !isOnline && <Notice icon="cloud-off-outline" message={t('done.unsynced')} />}
      <StatusCard
        icon="check"
        tone="success"
        title={t('done.title', { night })}
        message={t('done.message', { date: formatDateWithWeekday(cookedDate) })}
      >
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">
          {storageSchema.options.map((storage) => (
            <Badge
              key={storage}
              size="large"
              icon={STORAGE_ICONS[storage]}
              label={t('done.count', {
                storage: t(`storage.${storage}`),
                boxes: t('boxes', { count: boxCounts[storage] ?? 0 }),
              })}
            />
          ))}
        </View>
      </StatusCard>
      {boxCounts.freezer !== undefined && <ThawReminderOffer />}
      <DishList
        dishes={dishes.filter(({ recipe }) =>
          labels.some(({ recipeId }) => recipeId === recipe.id),
        )}
      />
    </>
  );
}
