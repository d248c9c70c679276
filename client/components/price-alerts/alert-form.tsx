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
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { FormTextField } from '../ui/form-text-field';
import { OfflineBanner } from '../ui/offline-banner';
import { Screen } from '../ui/screen';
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

export function AlertForm(props: AlertFormProps): ReactElement {
  const { ingredient, alert } = props;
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
      <PriceReferenceCard {...props} />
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
      <Text variant="caption" className="px-1">
        {t('editor.frequency')} {t('alerts.delay')}
      </Text>
      {alert && (
        <Button
          variant="text"
          icon="trash-can-outline"
          label={t('editor.remove')}
          isLoading={removeAction.isPending}
          isDisabled={saveAction.isPending}
          onPress={() => removeAction.run(alert)}
        />
      )}
      <UnsavedChangesSheet
        hasChanges={formState.isDirty && !saveAction.isSaved && !removeAction.isSaved}
      />
    </Screen>
  );
}
