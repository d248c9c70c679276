import { getPrepStep, listPrepSteps } from '@sparegryde/domain/prep/prep-steps';
import type { CompletedStep, PrepSession } from '@sparegryde/domain/schemas/prep-session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { StepCard } from './step-card';

interface EarlierStepCardProps {
  session: PrepSession;
  completedStep: CompletedStep;
  onReopen: () => void;
}

/** A completed step, to read again. The one completed last can also be reopened. */
export function EarlierStepCard({
  session: { dishes, completedSteps },
  completedStep,
  onReopen,
}: EarlierStepCardProps): ReactElement {
  const { t } = useTranslation('prep');
  const { formatTime } = useDateFormat();
  return (
    <StepCard step={getPrepStep(listPrepSteps(dishes), completedStep.stepId)} dishes={dishes}>
      <Badge
        tone="success"
        size="large"
        icon="check"
        label={t('cooking.earlierStep', { time: formatTime(completedStep.completedAt) })}
      />
      {completedStep === completedSteps.at(-1) && (
        <Button
          variant="surface"
          size="small"
          icon="undo"
          label={t('cooking.reopen')}
          onPress={onReopen}
        />
      )}
    </StepCard>
  );
}
