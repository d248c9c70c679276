import { useIsFocused } from '@react-navigation/native';
import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { useLocalizedText } from '../../hooks/use-language';
import { DishImage } from '../artwork/dish-image';
import { BackButton } from '../ui/screen-header';
import { Text } from '../ui/text';

const HERO_SCREEN_SHARE = 0.27;
const TOP_BAR_HEIGHT = 60;

interface HeroScreenProps extends PropsWithChildren {
  recipe: Recipe;
  action?: ReactNode;
  footer: ReactNode;
}

/** Scrolls under round floating buttons, which get a title bar once the picture has passed. */
export function HeroScreen({ recipe, action, footer, children }: HeroScreenProps): ReactElement {
  const localize = useLocalizedText();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroHeight = useWindowDimensions().height * HERO_SCREEN_SHARE;
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      {/* The picture is light in both colour schemes. */}
      {isFocused && isHeroVisible && <StatusBar style="dark" />}
      <View
        className={twMerge(
          'absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-4',
          isHeroVisible ? 'bg-transparent' : 'bg-background',
        )}
        style={{
          paddingTop: insets.top,
          height: insets.top + TOP_BAR_HEIGHT,
          pointerEvents: 'box-none',
        }}
      >
        <BackButton />
        <Text aria-hidden variant="subheading" numberOfLines={1} className="flex-1">
          {isHeroVisible ? '' : localize(recipe.name)}
        </Text>
        {action}
      </View>
      <ScrollView
        className="flex-1"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < heroHeight - TOP_BAR_HEIGHT)
        }
      >
        <DishImage
          recipeId={recipe.id}
          mealType={recipe.mealType}
          style={{ height: insets.top + heroHeight }}
        />
        <View className="gap-3 p-4">{children}</View>
      </ScrollView>
      <View className="gap-1.5 px-4 py-2">{footer}</View>
    </View>
  );
}
