import { getOpeningDay, listPlanDays, type PlanMeal } from '@sparegryde/domain/plan-days';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { SUNDAY_INDEX } from '@sparegryde/domain/week';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { usePlanChangeGuard } from '../../hooks/use-plan-change-guard';
import { usePreparedSlots } from '../../hooks/use-prepared-slots';
import { RefreshControl } from '../ui/refresh-control';
import { DayOptionsSheet } from './day-options-sheet';
import { DaySection } from './day-section';
import { InteractiveMealCard } from './interactive-meal-card';
import { NoticeSummary } from './notice-summary';
import { PaywallTeaser } from './paywall-teaser';
import { PlanSummary } from './plan-summary';
import { SwapSheet } from './swap-sheet';
import { TotalShortcut } from './total-shortcut';
import { WeekScrollView } from './week-scroll-view';

interface PlannedWeekProps {
  plan: WeekPlan;
  todayDate: string;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function PlannedWeek({
  plan,
  todayDate,
  isRefreshing,
  onRefresh,
}: PlannedWeekProps): ReactElement {
  const { guardChange, guardPaidChange } = usePlanChangeGuard();
  const getPreparedStorage = usePreparedSlots(plan.weekId);
  const [swapMeal, setSwapMeal] = useState<PlanMeal | null>(null);
  const [optionsDay, setOptionsDay] = useState<number | null>(null);
  const days = useMemo(() => listPlanDays(plan), [plan]);
  const openingDay = getOpeningDay(days, todayDate);
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  const sections = days.map((planDay) => {
    const { day, date, meals } = planDay;
    const hasOptions = plan.slots.some((slot) => slot.day === day);
    return (
      <DaySection
        key={day}
        planDay={planDay}
        isToday={date === todayDate}
        onOpenOptions={hasOptions ? () => guardChange(() => setOptionsDay(day)) : undefined}
        headerAction={
          day === openingDay &&
          day > 0 && <TotalShortcut totalOre={plan.totalOre} scrollViewRef={scrollViewRef} />
        }
        footer={plan.scope === 'free' && day === SUNDAY_INDEX && <PaywallTeaser />}
      >
        {meals.map((meal) => (
          <InteractiveMealCard
            key={`${meal.slot.meal}-${meal.recipe.id}`}
            weekId={plan.weekId}
            meal={meal}
            preparedStorage={getPreparedStorage(meal.slot)}
            onSwap={() => guardPaidChange(() => setSwapMeal(meal))}
          />
        ))}
      </DaySection>
    );
  });

  return (
    <>
      <WeekScrollView
        // A new start day changes the height of the days above, so the list opens again.
        key={plan.adjustments.startDay ?? 0}
        scrollViewRef={scrollViewRef}
        days={days}
        todayDate={todayDate}
        initialDay={openingDay}
        header={
          <>
            <PlanSummary plan={plan} />
            <NoticeSummary plan={plan} />
          </>
        }
        sections={sections}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      />
      {swapMeal && (
        <SwapSheet weekId={plan.weekId} meal={swapMeal} onClose={() => setSwapMeal(null)} />
      )}
      {optionsDay !== null && (
        <DayOptionsSheet plan={plan} day={optionsDay} onClose={() => setOptionsDay(null)} />
      )}
    </>
  );
}
