import { zodResolver } from '@hookform/resolvers/zod';
import { itemNameSchema, MAX_ITEM_NAME_LENGTH } from '@sparegryde/domain/schemas/shopping-change';
import type { OwnItem } from '@sparegryde/domain/shopping/entries';
import { findRefusalReason } from '@sparegryde/domain/shopping/merge';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { playSelectionHaptic } from '../../services/haptics';
import { Button } from '../ui/button';
import { FormTextField } from '../ui/form-text-field';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { showUndoToast } from '../ui/toast';
import { useOpenList } from './list-context';

const itemFormSchema = z.object({ name: itemNameSchema });
type ItemForm = z.infer<typeof itemFormSchema>;

// Both sheets stay mounted while they are closed, which keeps unsaved text for the next opening.
interface ItemSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

function useItemForm(name: string): UseFormReturn<ItemForm> {
  return useForm({ resolver: zodResolver(itemFormSchema), defaultValues: { name } });
}

function NameField({
  control,
  onSubmit,
}: {
  control: Control<ItemForm>;
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation('shop');
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('ownItem.name')}
      placeholder={t('ownItem.placeholder')}
      errorText={t('ownItem.nameError', { maxLength: MAX_ITEM_NAME_LENGTH })}
      autoFocus
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}

/** Stays open after an item is added, so that several can be typed in a row. */
export function AddItemSheet({ isVisible, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { getList, editList } = useOpenList();
  const { control, handleSubmit, reset, clearErrors } = useItemForm('');
  const [result, setResult] = useState<{ tone: 'success' | 'error'; message: string } | null>(null);

  const addItem = handleSubmit(({ name }) => {
    const edit = { kind: 'own-item', key: randomUUID(), value: name } as const;
    if (findRefusalReason(getList(), edit) !== null) {
      setResult({ tone: 'error', message: t('ownItem.limitError') });
      return;
    }
    editList(edit);
    playSelectionHaptic();
    setResult({ tone: 'success', message: t('ownItem.added', { name }) });
    reset();
  });

  function closeSheet(): void {
    setResult(null);
    clearErrors();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('ownItem.add')}
      onClose={closeSheet}
      footer={<Button icon="plus" label={t('common:add')} onPress={() => void addItem()} />}
    >
      {result && <Notice {...result} />}
      <NameField control={control} onSubmit={() => void addItem()} />
    </Sheet>
  );
}

export function EditItemSheet({
  item,
  isVisible,
  onClose,
}: ItemSheetProps & { item: OwnItem }): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { editList } = useOpenList();
  const { control, handleSubmit } = useItemForm(item.name);
  const setName = (value: string | null): void =>
    editList({ kind: 'own-item', key: item.id, value });

  const saveItem = handleSubmit(({ name }) => {
    setName(name);
    onClose();
  });

  function deleteItem(): void {
    setName(null);
    onClose();
    showUndoToast(t('ownItem.deleted', { name: item.name }), () => setName(item.name));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('ownItem.editTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:save')} onPress={() => void saveItem()} />
          <Button
            variant="text"
            icon="delete-outline"
            label={t('common:delete')}
            onPress={deleteItem}
          />
        </>
      }
    >
      <NameField control={control} onSubmit={() => void saveItem()} />
    </Sheet>
  );
}
