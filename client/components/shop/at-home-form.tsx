import { zodResolver } from '@hookform/resolvers/zod';
import { convertToGrams } from '@sparegryde/domain/quantity';
import { MAX_AT_HOME_GRAMS } from '@sparegryde/domain/schemas/shopping-change';
import type { ListNeed } from '@sparegryde/domain/shopping/needs';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLocalizedText } from '../../hooks/use-language';
import { Button } from '../ui/button';
import { FormTextField } from '../ui/form-text-field';
import { showUndoToast } from '../ui/toast';
import { useOpenList } from './list-context';

const amountFormSchema = z.object({
  amount: z
    .string()
    .trim()
    .regex(/^\d{1,5}([.,]\d{1,2})?$/)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().positive()),
});

interface AtHomeFormProps {
  need: ListNeed;
  onSaved: () => void;
}

/** "Already have", whole or in part. An amount is entered in the unit that the packs are sold in. */
export function AtHomeForm({ need, onSaved }: AtHomeFormProps): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const localize = useLocalizedText();
  const { editList } = useOpenList();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: { amount: '' },
  });
  const { ingredient, atHomeGrams } = need;
  const { unit } = ingredient.regularPack;

  function saveGrams(grams: number): void {
    editList({ kind: 'at-home', key: ingredient.id, value: Math.min(grams, MAX_AT_HOME_GRAMS) });
    onSaved();
    showUndoToast(t('atHome.saved', { name: localize(ingredient.name) }), () =>
      editList({ kind: 'at-home', key: ingredient.id, value: atHomeGrams || null }),
    );
  }

  const saveAmount = handleSubmit(({ amount }) =>
    saveGrams(convertToGrams(ingredient, amount, unit)),
  );

  return (
    <>
      <Button
        variant="tonal"
        icon="home-outline"
        label={t('atHome.all')}
        onPress={() => saveGrams(need.grams - need.tickedGrams)}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('atHome.part')}
        errorText={t('atHome.error')}
        unit={unit === 'pcs' ? t('atHome.pieces') : unit}
        inputMode="decimal"
        onSubmitEditing={() => void saveAmount()}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('common:save')}
            onPress={() => void saveAmount()}
          />
        }
      />
    </>
  );
}
