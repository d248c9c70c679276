import type { Storage } from '@sparegryde/domain/schemas/prep-session';
import type { Equipment } from '@sparegryde/domain/schemas/recipe';
import type { IconName } from '../ui/icon';

export const EQUIPMENT_ICONS: Record<Equipment, IconName> = {
  oven: 'toaster-oven',
  pot: 'pot-steam-outline',
  pan: 'fire',
  none: 'timer-sand',
};

export const STORAGE_ICONS: Record<Storage, IconName> = {
  fridge: 'fridge-outline',
  freezer: 'snowflake',
};
