import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isValidPostcode } from '../../components/household/shopping-fields';
import { OnboardingStepContent } from '../../components/onboarding/onboarding-step-content';
import { Button } from '../../components/ui/button';
import { IconButton } from '../../components/ui/icon-button';
import { ProgressSegments } from '../../components/ui/progress-bar';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useAction } from '../../hooks/use-action';
import { useAndroidBackButton } from '../../hooks/use-android-back-button';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import {
  advanceToStep,
  clearOnboardingDraft,
  ONBOARDING_STEPS,
  useOnboardingStore,
  type OnboardingStep,
} from '../../stores/onboarding-store';
import { profileResource } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'account']);
  const { api } = useServices();
  const { step, settings, persons } = useOnboardingStore();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const previousStep = ONBOARDING_STEPS[stepIndex - 1];
  const nextStep = ONBOARDING_STEPS[stepIndex + 1];
  const isCompleteByStep: Record<OnboardingStep, boolean> = {
    stores: settings.storeIds.length > 0,
    shopping: isValidPostcode(settings.postcode),
    persons: persons.length > 0,
    budget: true,
  };

  const goBack = previousStep ? () => useOnboardingStore.setState({ step: previousStep }) : null;
  useAndroidBackButton(goBack);

  const finish = useAction(async () => {
    profileResource.setData(await api.call(saveHouseholdEndpoint, { settings, persons }));
    clearOnboardingDraft();
    playSuccessHaptic();
  });

  return (
    <Screen
      // A new step starts scrolled to the top.
      key={step}
      toolbar={
        <View className="mt-3 min-h-11 flex-row items-center gap-3">
          {goBack && <IconButton icon="chevron-left" label={t('common:back')} onPress={goBack} />}
          <View className="flex-1">
            <ProgressSegments
              label={t('progress', { number: stepIndex + 1, total: ONBOARDING_STEPS.length })}
              segmentCount={ONBOARDING_STEPS.length}
              filledCount={stepIndex + 1}
            />
          </View>
          <IconButton
            icon="account-outline"
            label={t('account:title')}
            onPress={() => navigation.navigate('Account')}
          />
        </View>
      }
      footer={
        <>
          <Button
            label={t(nextStep ? 'common:next' : 'finish')}
            isDisabled={!isCompleteByStep[step]}
            isLoading={finish.isPending}
            onPress={nextStep ? () => advanceToStep(nextStep) : finish.run}
          />
          {step === 'stores' && (
            <Button
              variant="text"
              size="small"
              label={t('joinHousehold')}
              onPress={() => navigation.navigate('JoinHousehold')}
              className="-my-1"
            />
          )}
        </>
      }
    >
      <View className="gap-1 pb-1">
        <Text role="heading" variant="title">
          {t(`steps.${step}.title`)}
        </Text>
        <Text color="text-muted">{t(`steps.${step}.message`)}</Text>
      </View>
      <OnboardingStepContent />
    </Screen>
  );
}
