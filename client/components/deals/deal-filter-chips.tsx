import { getStore } from '@sparegryde/catalog/stores';
import { OFFER_CATEGORIES } from '@sparegryde/domain/schemas/offer';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import union from 'lodash/union';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../ui/chip';
import { useHouseholdStoreIds, type DealFilter } from './use-deal-filter';

interface DealFilterChipsProps {
  filter: DealFilter;
  onChange: (changes: Partial<DealFilter>) => void;
}

function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

export function DealFilterChips({ filter, onChange }: DealFilterChipsProps): ReactElement {
  const { t } = useTranslation('deals');
  const storeOptions: { value: DealFilter['stores']; label: string }[] = [
    { value: 'household', label: t('myStores') },
    { value: 'all', label: t('allStores') },
    ...union(useHouseholdStoreIds(), STORE_IDS).map((value) => ({
      value,
      label: getStore(value).name,
    })),
  ];

  return (
    <View>
      <ChipRow>
        {storeOptions.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={filter.stores === value}
            onPress={() => onChange({ stores: filter.stores === value ? 'household' : value })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {OFFER_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            isSelected={filter.category === category}
            onPress={() => onChange({ category: filter.category === category ? null : category })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
