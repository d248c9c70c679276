import { Button } from '@sparegryde/client/components/ui/button';
import { MenuGroup } from '@sparegryde/client/components/ui/menu-group';
import { Section } from '@sparegryde/client/components/ui/section';
import { SwitchRow } from '@sparegryde/client/components/ui/switch-row';
import { Text } from '@sparegryde/client/components/ui/text';
import { useServices } from '@sparegryde/client/services/services';
import { profileResource } from '@sparegryde/client/stores/profile-store';
import type { ReactElement } from 'react';
import {
  setNotifierSettings,
  useNotifierCallStore,
  useNotifierSettingsStore,
} from '../fake-notifier';
import { startTestPrepNight } from '../test-prep-night';

const SWITCHES = [
  { name: 'isRealNotifierSelected', title: "Use the phone's notifications" },
  { name: 'isPermissionDenied', title: 'Deny permission' },
  { name: 'areExactAlarmsDenied', title: 'Deny exact alarms' },
] as const;

export function NotifierPanel({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const profile = profileResource.useData();
  const settings = useNotifierSettingsStore();
  const { calls } = useNotifierCallStore();
  return (
    <>
      <MenuGroup>
        {SWITCHES.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            value={settings[name]}
            onChange={(value) => setNotifierSettings({ [name]: value })}
          />
        ))}
      </MenuGroup>
      <Button
        variant="tonal"
        icon="timer-outline"
        label="Start a 1-minute prep night"
        isDisabled={!profile?.settings}
        onPress={() => {
          onClose();
          startTestPrepNight(services);
        }}
      />
      <Section title={`Recorded calls: ${calls.length}`}>
        {calls.map(({ id, description }) => (
          <Text key={id} variant="caption" selectable className="px-1">
            {description}
          </Text>
        ))}
      </Section>
    </>
  );
}
