import { SegmentedControl } from '@sparegryde/client/components/ui/segmented-control';
import { Sheet } from '@sparegryde/client/components/ui/sheet';
import { useSessionUser } from '@sparegryde/client/stores/session-store';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AccountPanel } from './account-panel';
import { MailPanel } from './mail-panel';
import { NotifierPanel } from './notifier-panel';
import { WeekPanel } from './week-panel';

const PANEL_NAMES = ['Account', 'Week', 'Mail', 'Notifier'] as const;

export function DevMenu(): ReactElement | null {
  const user = useSessionUser();
  const [isOpen, setIsOpen] = useState(false);
  const [panelName, setPanelName] = useState<(typeof PANEL_NAMES)[number]>('Account');
  const closeMenu = (): void => setIsOpen(false);

  // Screenshots and browser tests show the app as it ships.
  if (Reflect.get(navigator, 'webdriver') === true) return null;
  return (
    <>
      {/* As wide as the page padding, so that it covers no control. */}
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/2 h-16 w-4 items-end active:opacity-70"
      >
        <View className="h-16 w-1.5 rounded-l-lg bg-primary opacity-50" />
      </Pressable>
      <Sheet
        isVisible={isOpen}
        onClose={closeMenu}
        title="Dev menu"
        subtitle={user?.email ?? 'Signed out'}
        isFullHeight
      >
        <SegmentedControl
          label="Panel"
          options={PANEL_NAMES.map((name) => ({ value: name, label: name }))}
          value={panelName}
          onChange={setPanelName}
        />
        {panelName === 'Account' && <AccountPanel />}
        {panelName === 'Week' && <WeekPanel />}
        {panelName === 'Mail' && <MailPanel />}
        {panelName === 'Notifier' && <NotifierPanel onClose={closeMenu} />}
      </Sheet>
    </>
  );
}
