import { formatWeight } from '@sparegryde/domain/shopping/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { ThawReminderOffer } from '../prep/thaw-reminder-offer';
import { IconButton } from '../ui/icon-button';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Text } from '../ui/text';
import { showUndoToast } from '../ui/toast';
import { useListView, useOpenList } from './list-context';

function FreezeSection(): ReactElement | null {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const weights = useListView(({ toFreeze }) => toFreeze);
  if (weights.length === 0) return null;
  return (
    <View className="gap-2">
      <MenuGroup title={t('freeze.title')}>
        {weights.map((weight) => (
          <MenuRow
            key={weight.ingredient.id}
            icon="snowflake"
            title={weight.ingredient.name[language]}
            subtitle={formatWeight(weight, language)}
          />
        ))}
      </MenuGroup>
      <ThawReminderOffer />
    </View>
  );
}

function AtHomeSection(): ReactElement | null {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const { editList } = useOpenList();
  const weights = useListView(({ atHome }) => atHome);
  if (weights.length === 0) return null;
  return (
    <MenuGroup title={t('atHome.title')}>
      {weights.map((weight) => {
        const { id, name } = weight.ingredient;
        return (
          <MenuRow
            key={id}
            icon="home-outline"
            title={name[language]}
            subtitle={formatWeight(weight, language)}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                className="-mr-3"
                label={t('atHome.remove', { name: name[language] })}
                onPress={() => editList({ kind: 'at-home', key: id, value: null })}
              />
            }
          />
        );
      })}
    </MenuGroup>
  );
}

function DinnerClubSection(): ReactElement | null {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const { editList } = useOpenList();
  const clubs = useListView(({ dinnerClubs }) => dinnerClubs);
  if (clubs.length === 0) return null;

  function removeClub(recipeId: string, personCount: number): void {
    editList({ kind: 'dinner-club', key: recipeId, value: null });
    showUndoToast(t('club.removed'), () =>
      editList({ kind: 'dinner-club', key: recipeId, value: personCount }),
    );
  }

  return (
    <MenuGroup title={t('club.title')}>
      {clubs.map(({ recipeId, name, personCount }) => (
        <MenuRow
          key={recipeId}
          icon="account-group-outline"
          title={name[language]}
          subtitle={t('club.personCount', { count: personCount })}
          trailing={
            <IconButton
              variant="plain"
              icon="close"
              className="-mr-3"
              label={t('club.removeDish', { name: name[language] })}
              onPress={() => removeClub(recipeId, personCount)}
            />
          }
        />
      ))}
    </MenuGroup>
  );
}

/** What follows the stores' lines. The bottom padding clears the sync banner. */
export function ListSections(): ReactElement {
  const { t } = useTranslation('shop');
  const hasLines = useListView(({ lines }) => lines.length > 0);
  return (
    <View className="gap-4 px-4 pb-24 pt-4">
      <FreezeSection />
      <DinnerClubSection />
      <AtHomeSection />
      {hasLines && (
        <Text variant="caption" className="px-1">
          {t('estimateNote')}
        </Text>
      )}
    </View>
  );
}
