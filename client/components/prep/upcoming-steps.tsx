import type { ProjectedStep } from '@sparegryde/domain/prep/projection';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { Button } from '../ui/button';
import { MenuGroup } from '../ui/menu-group';
import { StepRow } from './step-row';

const PREVIEW_STEP_COUNT = 2;
const PREVIEW_LINE_COUNT = 2;

export function UpcomingSteps({ steps }: { steps: readonly ProjectedStep[] }): ReactElement | null {
  const { t } = useTranslation('prep');
  const { formatTime } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  if (steps.length === 0) return null;
  return (
    <MenuGroup title={t('cooking.upNext')}>
      {(isExpanded ? steps : steps.slice(0, PREVIEW_STEP_COUNT)).map(({ step, startsAt }) => (
        <StepRow
          key={step.id}
          step={step}
          time={formatTime(startsAt)}
          maxLineCount={isExpanded ? undefined : PREVIEW_LINE_COUNT}
        />
      ))}
      {steps.length > PREVIEW_STEP_COUNT && (
        <Button
          variant="text"
          size="small"
          label={
            isExpanded ? t('cooking.showFewer') : t('cooking.showAll', { count: steps.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </MenuGroup>
  );
}
