import { formatDecimal } from '@sparegryde/domain/kitchen-amount';
import type { PrepStep } from '@sparegryde/domain/prep/prep-steps';
import type { StepTimer } from '@sparegryde/domain/prep/session-timers';
import type { NamedAmount } from '@sparegryde/domain/prep/supplies';
import type { Language } from '@sparegryde/domain/schemas/common';
import { useMemo } from 'react';
import { useLanguage } from '../../hooks/use-language';
import { i18n } from '../../locales/i18n';

export interface PrepTexts {
  /** `45 min`, `1 h 20 min` */
  formatDuration(durationMin: number): string;
  formatPortions(portions: number): string;
  /** `Lentils (red)` */
  getAmountName(amount: NamedAmount): string;
  getStepText(step: PrepStep): string;
  /** The dish's name, or "The oven" for preheating. */
  getDishName(step: PrepStep): string;
  getEquipmentName(step: PrepStep): string;
  getTimerName(stepTimer: StepTimer): string;
  /** What the cook must do when the timer rings. */
  getTimerAction(stepTimer: StepTimer): string;
}

export function createPrepTexts(language: Language): PrepTexts {
  const t = i18n.getFixedT(language, 'prep');
  return {
    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t('minutes', { minutes });
      const hoursText = t('hours', { hours });
      return minutes === 0 ? hoursText : `${hoursText} ${t('minutes', { minutes })}`;
    },
    formatPortions: (portions) =>
      t('portions', { count: portions, amount: formatDecimal(portions, language) }),
    getAmountName: ({ name, note }) =>
      note ? `${name[language]} (${note[language]})` : name[language],
    getStepText: ({ source, ovenTemperatureC }) =>
      source?.step.text[language] ?? t('oven.preheat', { temperature: String(ovenTemperatureC) }),
    getDishName: ({ source }) => source?.recipe.name[language] ?? t('oven.name'),
    getEquipmentName: ({ equipment, ovenTemperatureC }) =>
      t(`equipment.${equipment}`, { temperature: String(ovenTemperatureC) }),
    getTimerName: ({ subject }) => subject?.[language] ?? t('oven.name'),
    getTimerAction({ step, followUp }) {
      if (step.source === null) {
        return t('timer.action.preheated', { temperature: String(step.ovenTemperatureC) });
      }
      if (step.equipment === 'none') return t('timer.action.none');
      const heatSource = step.equipment === 'oven' ? 'oven' : 'burner';
      return followUp
        ? t(`timer.action.${heatSource}WithFollowUp`)
        : t(`timer.action.${heatSource}`);
    },
  };
}

export function usePrepTexts(): PrepTexts {
  const language = useLanguage();
  return useMemo(() => createPrepTexts(language), [language]);
}
