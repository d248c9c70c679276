import type { PlanNotice } from '@sparegryde/domain/schemas/plan-notice';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { useHousehold } from '../../hooks/use-household';
import type { ButtonProps } from '../ui/button';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { useNoticeText } from './use-notice-text';

export function NoticeList({ plan }: { plan: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('reasons');
  const getNoticeText = useNoticeText(plan);
  const { persons, isReadOnly, saveHousehold } = useHousehold();
  const overridePortion = useAction((personId: string, portionFactorOverride: number) =>
    saveHousehold({
      persons: persons.map((person) =>
        person.id === personId ? { ...person, portionFactorOverride } : person,
      ),
    }),
  );

  function getAction(notice: PlanNotice): ButtonProps | undefined {
    if (notice.kind !== 'child-energy-shortfall' || isReadOnly) return undefined;
    const { personId, suggestedPortionFactor } = notice;
    const child = persons.find(({ id }) => id === personId);
    if (child === undefined || child.portionFactorOverride === suggestedPortionFactor)
      return undefined;
    return {
      label: t('notices.raisePortion', {
        name: child.name,
        percentage: Math.round(suggestedPortionFactor * 100),
      }),
      onPress: () => overridePortion.run(personId, suggestedPortionFactor),
    };
  }

  if (plan.notices.length === 0) return null;
  return (
    <Section title={t('notices.title')}>
      {plan.notices.map((notice) => (
        <Notice
          key={JSON.stringify(notice)}
          tone="warning"
          icon="information-outline"
          message={getNoticeText(notice)}
          action={getAction(notice)}
        />
      ))}
    </Section>
  );
}
