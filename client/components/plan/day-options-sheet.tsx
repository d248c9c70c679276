import { useNavigation } from '@react-navigation/native';
import { applyDayOptions, getDayOptions } from '@sparegryde/domain/day-options';
import { MAX_GUEST_COUNT, type WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getDateInWeek } from '@sparegryde/domain/week';
import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { useDateFormat } from '../../hooks/use-date-format';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePlanChanges } from '../../hooks/use-plan-changes';
import { getErrorText } from '../../services/error-text';
import { Button } from '../ui/button';
import type { IconName } from '../ui/icon';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Stepper } from '../ui/stepper';
import { SwitchRow } from '../ui/switch-row';

interface DayOptionsSheetProps {
  plan: WeekPlan;
  day: number;
  onClose: () => void;
}

export function DayOptionsSheet({ plan, day, onClose }: DayOptionsSheetProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const { formatDateWithWeekday } = useDateFormat();
  const isCompact = useIsCompact();
  const { adjustWeek } = usePlanChanges(plan.weekId);
  const savedOptions = getDayOptions(plan.adjustments, day);
  const [options, setOptions] = useState(savedOptions);
  const [saveError, setSaveError] = useState<unknown>(null);
  const save = useAction(async () => {
    await adjustWeek(applyDayOptions(plan.adjustments, day, options));
    onClose();
  }, setSaveError);
  const isBeforeStart = day < (plan.adjustments.startDay ?? 0) && !options.isStartDay;
  const getIcon = (icon: IconName): IconName | undefined => (isCompact ? undefined : icon);

  return (
    <Sheet
      isVisible
      title={upperFirst(formatDateWithWeekday(getDateInWeek(plan.weekId, day)))}
      subtitle={t('dayOptions.subtitle')}
      onClose={onClose}
      footer={
        <>
          {saveError !== null && <Notice tone="error" message={getErrorText(saveError)} />}
          <Button
            label={t('common:save')}
            isDisabled={isEqual(options, savedOptions)}
            isLoading={save.isPending}
            onPress={save.run}
          />
        </>
      }
    >
      <MenuGroup>
        <SwitchRow
          icon={getIcon('bag-suitcase-outline')}
          title={t('dayOptions.away')}
          subtitle={t('dayOptions.awayHint')}
          value={options.isAway}
          isDisabled={isBeforeStart}
          onChange={(isAway) => setOptions({ ...options, isAway })}
        />
        <MenuRow
          icon={getIcon('account-multiple-plus-outline')}
          title={t('dayOptions.guests')}
          trailing={
            <Stepper
              label={t('dayOptions.guests')}
              value={options.isAway ? 0 : options.guestCount}
              min={0}
              max={MAX_GUEST_COUNT}
              isDisabled={options.isAway || isBeforeStart}
              onChange={(guestCount) => setOptions({ ...options, guestCount })}
            />
          }
        />
        {!(day === 0 && savedOptions.isStartDay) && (
          <SwitchRow
            icon={getIcon('calendar-start-outline')}
            title={t('dayOptions.start')}
            subtitle={t('dayOptions.startHint')}
            value={options.isStartDay}
            onChange={(isStartDay) => setOptions({ ...options, isStartDay })}
          />
        )}
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon={getIcon('home-export-outline')}
          title={t('dayOptions.external')}
          subtitle={t('dayOptions.externalHint')}
          onPress={() => {
            onClose();
            navigation.navigate('HouseholdSettings');
          }}
        />
      </MenuGroup>
    </Sheet>
  );
}
