import { getStore } from '@sparegryde/catalog/stores';
import { Chip, ChipGroup } from '@sparegryde/client/components/ui/chip';
import { Section } from '@sparegryde/client/components/ui/section';
import { useNow } from '@sparegryde/client/hooks/use-now';
import { useServices } from '@sparegryde/client/services/services';
import { DAY_MS, HOUR_MS } from '@sparegryde/domain/clock';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import {
  getDateInWeek,
  getLocalTime,
  getPlanningWeekId,
  getTimestamp,
  SUNDAY_INDEX,
} from '@sparegryde/domain/week';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { setClockOffset, useClockOffsetStore } from '../adjustable-clock';
import { CommandGroup } from './command-group';
import { importFlyers, reloadServerData } from './dev-control';

const SUNDAY_HOUR = 10;

export function WeekPanel(): ReactElement {
  const services = useServices();
  const nowMs = useNow();
  const { offsetMs } = useClockOffsetStore();
  const [failingStoreIds, setFailingStoreIds] = useState<StoreId[]>([]);

  async function moveClock(durationMs: number): Promise<void> {
    await setClockOffset(offsetMs + durationMs);
    await reloadServerData(services);
  }

  async function runImport(): Promise<void> {
    await importFlyers(failingStoreIds);
    await reloadServerData(services);
  }

  async function moveToNextSunday(): Promise<void> {
    const sunday = getDateInWeek(getPlanningWeekId(nowMs), SUNDAY_INDEX);
    await setClockOffset(getTimestamp(sunday, SUNDAY_HOUR) - Date.now());
    await runImport();
  }

  return (
    <>
      <CommandGroup
        title={`Clock: ${getLocalTime(nowMs).format('ddd YYYY-MM-DD HH:mm')}`}
        commands={[
          { label: '+1 hour', run: () => moveClock(HOUR_MS) },
          { label: '+1 day', run: () => moveClock(DAY_MS) },
          { label: 'Next Sunday and import', run: moveToNextSunday },
          { label: 'Reset', run: () => moveClock(-offsetMs) },
        ]}
      />
      <Section title="Chains that fail in the next import">
        <ChipGroup>
          {STORE_IDS.map((storeId) => (
            <Chip
              key={storeId}
              label={getStore(storeId).name}
              isSelected={failingStoreIds.includes(storeId)}
              onPress={() => setFailingStoreIds(xor(failingStoreIds, [storeId]))}
            />
          ))}
        </ChipGroup>
      </Section>
      <CommandGroup
        title="Flyers"
        footnote="A failed re-import keeps the chain's earlier offers. To see a missing chain, select it and go to next Sunday."
        commands={[{ label: 'Import again', run: runImport }]}
      />
    </>
  );
}
