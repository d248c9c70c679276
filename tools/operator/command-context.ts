import type { Output } from './command-line';
import type { OperatorApi } from './operator-api';

/** What every back-office command receives. */
export interface CommandContext extends Output {
  /** Loads the settings and signs in. Call it after checking the command's own input. */
  connect(): Promise<OperatorApi>;
}
