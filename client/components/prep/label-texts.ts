import { expiresBeforeMeal } from '@sparegryde/domain/prep/labels';
import type { Language } from '@sparegryde/domain/schemas/common';
import type { Label, PrepSession } from '@sparegryde/domain/schemas/prep-session';
import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import { getDateInWeek } from '@sparegryde/domain/week';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { createDateFormat } from '../../locales/date-format';
import { i18n } from '../../locales/i18n';

/** A label as it reads on the screen and on paper. */
export interface LabelTexts {
  label: Label;
  /** `Tuesday · Lunch` */
  meal: string;
  /** `Anna · 1 portion` */
  portion: string;
  storage: string;
  eatBy: string;
  warning: string | null;
}

export interface DishLabelTexts {
  recipe: Recipe;
  name: string;
  cooked: string;
  reheating: string;
  labels: LabelTexts[];
}

interface LabelFormat {
  language: Language;
  formatPortions: (portions: number) => string;
}

function describeLabel(
  label: Label,
  weekId: string,
  { language, formatPortions }: LabelFormat,
): LabelTexts {
  const t = i18n.getFixedT(language, ['prep', 'labels']);
  const { formatWeekday, formatShortDate } = createDateFormat(language);
  const { day, meal, personName, storage } = label;
  const portions = formatPortions(label.portions);
  return {
    label,
    meal:
      day === null
        ? t('label.spare')
        : `${upperFirst(formatWeekday(getDateInWeek(weekId, day)))} · ${t(`labels:meals.${meal}`)}`,
    portion: day === null ? portions : `${personName ?? t('label.guest')} · ${portions}`,
    storage: t(`storage.${storage}`),
    eatBy: t('label.eatBy', { date: formatShortDate(label.eatByDate) }),
    warning: expiresBeforeMeal(label, weekId) ? t('label.expiresEarly') : null,
  };
}

/** Groups the labels by dish, with spare portions last. A dish that was not finished is left out. */
export function describeLabels(session: PrepSession, format: LabelFormat): DishLabelTexts[] {
  const { language } = format;
  const t = i18n.getFixedT(language, 'prep');
  const { formatDateWithYear } = createDateFormat(language);
  return session.dishes.flatMap(({ recipe }) => {
    const labels = sortBy(
      session.labels.filter(({ recipeId }) => recipeId === recipe.id),
      ({ day }) => day === null,
    );
    if (!labels[0]) return [];
    return {
      recipe,
      name: recipe.name[language],
      cooked: t('label.cooked', { date: formatDateWithYear(labels[0].cookedDate) }),
      reheating: recipe.reheating[language],
      labels: labels.map((label) => describeLabel(label, session.weekId, format)),
    };
  });
}
