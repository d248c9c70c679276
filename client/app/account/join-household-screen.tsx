import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE_LENGTH, joinHouseholdEndpoint } from '@sparegryde/domain/api/family';
import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  updateProfileEndpoint,
} from '@sparegryde/domain/api/profile';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { CodeInput } from '../../components/account/code-input';
import { FormIntro } from '../../components/account/form-intro';
import { Button } from '../../components/ui/button';
import { ErrorNotice } from '../../components/ui/error-notice';
import { FormTextField } from '../../components/ui/form-text-field';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { showToast } from '../../components/ui/toast';
import { useSubmission } from '../../hooks/use-submission';
import { getOwnerName } from '../../services/billing/subscription-status';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import { profileResource, useProfile } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

const joinFormSchema = joinHouseholdEndpoint.requestSchema.extend({
  displayName: displayNameSchema,
});

export function JoinHouseholdScreen({ navigation }: ScreenProps<'JoinHousehold'>): ReactElement {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const profile = useProfile();
  const [isNameRequired] = useState(profile.displayName === '');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { inviteCode: '', displayName: profile.displayName },
  });
  const { field: codeField, fieldState: codeState } = useController({
    control,
    name: 'inviteCode',
  });

  const join = useSubmission(
    async ({ inviteCode, displayName }: z.infer<typeof joinFormSchema>) => {
      if (isNameRequired) await api.call(updateProfileEndpoint, { displayName });
      const memberProfile = await api.call(joinHouseholdEndpoint, { inviteCode });
      // Closes first, because the new profile ends onboarding and removes this screen from the stack.
      if (navigation.isFocused()) navigation.goBack();
      profileResource.setData(memberProfile);
      playSuccessHaptic();
      showToast(t('join.done', { name: getOwnerName(memberProfile) }));
    },
  );
  const submitForm = handleSubmit((values) => join.run(values));

  return (
    <Screen title={t('join.title')} hasBackButton>
      <FormIntro
        icon="account-group-outline"
        title={t('join.heading')}
        message={t('join.message')}
      />
      <CodeInput
        label={t('join.codeLabel')}
        format="alphanumeric"
        length={INVITE_CODE_LENGTH}
        value={codeField.value}
        onChange={codeField.onChange}
        onSubmitEditing={() => submitForm()}
        error={codeState.invalid ? t('join.codeError', { length: INVITE_CODE_LENGTH }) : undefined}
      />
      {isNameRequired && (
        <FormTextField
          control={control}
          name="displayName"
          label={t('name.label')}
          hint={t('name.hint')}
          errorText={t('name.error', { length: MAX_DISPLAY_NAME_LENGTH })}
          autoComplete="given-name"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <ErrorNotice error={join.error} />
      <Button label={t('join.submit')} isLoading={join.isPending} onPress={submitForm} />
      {profile.settings !== null && (
        <Text variant="caption" className="text-center">
          {t('join.ownData')}
        </Text>
      )}
    </Screen>
  );
}
