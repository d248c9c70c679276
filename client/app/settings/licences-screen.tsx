import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/settings/link-row';
import { MenuGroup } from '../../components/ui/menu-group';
import { Screen } from '../../components/ui/screen';

const APACHE = 'Apache License 2.0';
const MIT = 'MIT License';

const ARTWORK_CREDITS = [
  { name: 'Noto Emoji by Google', licence: APACHE, repository: 'googlefonts/noto-emoji' },
  {
    name: 'Roboto by The Roboto Project Authors',
    licence: 'SIL Open Font License 1.1',
    repository: 'googlefonts/roboto-classic',
  },
  {
    name: 'Material Design Icons by Pictogrammers',
    licence: APACHE,
    repository: 'Templarian/MaterialDesign',
  },
];

const SOFTWARE_CREDITS = [
  { name: 'Async Storage', licence: MIT, repository: 'react-native-async-storage/async-storage' },
  { name: 'Axios', licence: MIT, repository: 'axios/axios' },
  { name: 'Day.js', licence: MIT, repository: 'iamkun/dayjs' },
  { name: 'Expo', licence: MIT, repository: 'expo/expo' },
  { name: 'Firebase', licence: APACHE, repository: 'firebase/firebase-js-sdk' },
  { name: 'FlashList', licence: MIT, repository: 'Shopify/flash-list' },
  { name: 'i18next', licence: MIT, repository: 'i18next/i18next' },
  { name: 'Lodash', licence: MIT, repository: 'lodash/lodash' },
  { name: 'NativeWind', licence: MIT, repository: 'nativewind/nativewind' },
  { name: 'React Hook Form', licence: MIT, repository: 'react-hook-form/react-hook-form' },
  { name: 'React Native', licence: MIT, repository: 'facebook/react-native' },
  { name: 'React Navigation', licence: MIT, repository: 'react-navigation/react-navigation' },
  { name: 'Reanimated', licence: MIT, repository: 'software-mansion/react-native-reanimated' },
  { name: 'Sonner Native', licence: MIT, repository: 'gunnartorfis/sonner-native' },
  { name: 'Zod', licence: MIT, repository: 'colinhacks/zod' },
  { name: 'Zustand', licence: MIT, repository: 'pmndrs/zustand' },
];

const CREDIT_GROUPS = [
  { kind: 'artwork', credits: ARTWORK_CREDITS },
  { kind: 'software', credits: SOFTWARE_CREDITS },
] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Screen title={t('licences.title')} hasBackButton>
      {CREDIT_GROUPS.map(({ kind, credits }) => (
        <MenuGroup key={kind} title={t(`licences.${kind}`)}>
          {credits.map(({ name, licence, repository }) => (
            <LinkRow
              key={name}
              title={name}
              subtitle={licence}
              url={`https://github.com/${repository}`}
            />
          ))}
        </MenuGroup>
      ))}
    </Screen>
  );
}
