import { zodResolver } from '@hookform/resolvers/zod';
import { formatPackSize } from '@sparegryde/domain/kitchen-amount';
import { formatAmount, formatPrice, formatWholePrice, roundOre } from '@sparegryde/domain/money';
import { calculateRegularUnitPriceOre, UNIT_PRICE_QUANTITY } from '@sparegryde/domain/price-alerts';
import { targetTextSchema } from '@sparegryde/domain/price-input';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import { MAX_TARGET_ORE, type PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLanguage } from '../../hooks/use-language';
import { useSaveAndClose } from '../../hooks/use-save-and-close';
import { IngredientTile } from '../artwork/ingredient-tile';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Chip, ChipGroup } from '../ui/chip';
import { FormTextField } from '../ui/form-text-field';
import { IconButton } from '../ui/icon-button';
import { OfflineBanner } from '../ui/offline-banner';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { UnsavedChangesSheet } from '../ui/unsaved-changes-sheet';
import { PriceReferenceCard } from './price-reference-card';
import { useAlertActions } from './use-alert-actions';

const DISCOUNT_PERCENTS = [10, 20, 30];

const formSchema = z.object({ target: targetTextSchema });

interface AlertFormProps {
  ingredient: Ingredient;
  /** Undefined for an ingredient that has no alert yet. */
  alert: PriceAlertStatus | undefined;
  onChangeIngredient?: () => void;
}

export function AlertForm({ ingredient, alert, onChangeIngredient }: AlertFormProps): ReactElement {
  const { t } = useTranslation('me');
  const language = useLanguage();
  const { saveAlert, removeAlert } = useAlertActions();
  const saveAction = useSaveAndClose(saveAlert);
  const removeAction = useSaveAndClose(removeAlert);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { target: alert?.targetOre ? formatAmount(alert.targetOre) : '' },
  });
  const targetOre = targetTextSchema.safeParse(useWatch({ control, name: 'target' })).data;
  const { packSize, unit } = ingredient.regularPack;
  const submit = handleSubmit(({ target }) =>
    saveAction.run({ ingredientId: ingredient.id, targetOre: target }),
  );

  function getTargetHint(): string | undefined {
    if (!targetOre) return t('editor.targetHint');
    if (packSize === UNIT_PRICE_QUANTITY[unit]) return undefined;
    return t('editor.packHint', {
      price: formatPrice(roundOre((targetOre * packSize) / UNIT_PRICE_QUANTITY[unit])),
      size: formatPackSize(packSize, unit, language),
    });
  }

  function setDiscount(percent: number): void {
    const priceOre = roundOre(calculateRegularUnitPriceOre(ingredient) * (1 - percent / 100));
    setValue('target', formatAmount(priceOre), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      title={t('editor.title')}
      hasBackButton
      actions={
        alert && (
          <IconButton
            icon="trash-can-outline"
            label={t('editor.remove')}
            onPress={() => removeAction.run(alert)}
          />
        )
      }
      footer={
        <Button
          label={t('editor.save')}
          isLoading={saveAction.isPending}
          isDisabled={removeAction.isPending}
          onPress={submit}
        />
      }
    >
      <OfflineBanner message={t('editor.offline')} />
      <Card className="flex-row items-center gap-3 py-3">
        <IngredientTile ingredientId={ingredient.id} />
        <Text role="heading" variant="subheading" className="flex-1">
          {ingredient.name[language]}
        </Text>
        {onChangeIngredient && (
          <IconButton
            variant="plain"
            icon="swap-horizontal"
            label={t('editor.changeItem')}
            onPress={onChangeIngredient}
          />
        )}
      </Card>
      <FormTextField
        control={control}
        name="target"
        label={t(`editor.targetLabel.${unit}`)}
        unit={t(`editor.targetUnit.${unit}`)}
        hint={getTargetHint()}
        errorText={t('editor.targetError', { max: formatWholePrice(MAX_TARGET_ORE) })}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
        className="pt-1"
      />
      <Section title={t('editor.discounts')}>
        <ChipGroup>
          {DISCOUNT_PERCENTS.map((percent) => (
            <Chip
              key={percent}
              label={t('editor.discount', { percent })}
              accessibilityLabel={t('editor.discountLabel', { percent })}
              onPress={() => setDiscount(percent)}
            />
          ))}
        </ChipGroup>
      </Section>
      <PriceReferenceCard ingredient={ingredient} alert={alert} />
      <Text variant="caption" className="px-1">
        {t('editor.frequency')} {t('alerts.delay')}
      </Text>
      <UnsavedChangesSheet
        hasChanges={formState.isDirty && !saveAction.isSaved && !removeAction.isSaved}
      />
    </Screen>
  );
}
