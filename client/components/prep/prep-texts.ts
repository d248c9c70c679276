import type { PrepStep } from '@sparegryde/domain/prep/prep-steps';
import type { StepTimer } from '@sparegryde/domain/prep/session-timers';
import type { NamedIngredient } from '@sparegryde/domain/prep/supplies';
import type { Language } from '@sparegryde/domain/schemas/common';
import { useMemo } from 'react';
import { useLanguage } from '../../hooks/use-language';
import { i18n } from '../../locales/i18n';

export interface PrepTexts {
  /** `Lentils (red)` */
  getIngredientName(ingredient: NamedIngredient): string;
  getStepText(step: PrepStep): string;
  /** The dish's name, or "Preheating". */
  getDishName(step: PrepStep): string;
  getEquipmentName(step: PrepStep): string;
  getTimerName(stepTimer: StepTimer): string;
  /** What the cook must do when the timer rings. */
  getTimerAction(stepTimer: StepTimer): string;
}

export function createPrepTexts(language: Language): PrepTexts {
  const t = i18n.getFixedT(language, 'prep');
  return {
    getIngredientName: ({ name, note }) =>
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
