import { grantTierEndpoint } from '@sparegryde/domain/api/subscription';
import { isoDateSchema } from '@sparegryde/domain/schemas/common';
import { PAID_TIERS, type PaidTier } from '@sparegryde/domain/schemas/user';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import type { CommandContext } from '../command-context';

function parseDate(value: string): string {
  if (!isoDateSchema.safeParse(value).success) {
    throw new InvalidArgumentError('Expected a date, such as 2027-06-30.');
  }
  return value;
}

export function addTierCommands(program: Command, context: CommandContext): void {
  program
    .command('grant-tier')
    .description('give an account a paid tier without a purchase')
    .argument('<email>', "the account's e-mail address")
    .addArgument(new Argument('<tier>', 'the tier').choices(PAID_TIERS))
    .argument('<last-date>', 'the last day of the grant, such as 2027-06-30', parseDate)
    .action(async (email: string, tier: PaidTier, lastDate: string) => {
      const api = await context.connect();
      await api.call(grantTierEndpoint, { email, grant: { tier, lastDate } });
      context.printResult(`${email} has the ${tier} tier through ${lastDate}.`);
    });

  program
    .command('revoke-tier')
    .description('return an account to the free tier')
    .argument('<email>', "the account's e-mail address")
    .action(async (email: string) => {
      const api = await context.connect();
      await api.call(grantTierEndpoint, { email, grant: null });
      context.printResult(`${email} has the free tier.`);
    });
}
