import { Chip, ChipGroup } from '@sparegryde/client/components/ui/chip';
import { Notice } from '@sparegryde/client/components/ui/notice';
import { Section } from '@sparegryde/client/components/ui/section';
import { useSubmission } from '@sparegryde/client/hooks/use-submission';
import type { ReactElement } from 'react';

interface Command {
  label: string;
  run: () => unknown;
}

interface CommandGroupProps {
  title?: string;
  footnote?: string;
  commands: Command[];
}

/** A row of commands that run one at a time, with the technical message of a failure. */
export function CommandGroup({ commands, ...sectionProps }: CommandGroupProps): ReactElement {
  const submission = useSubmission(async (command: Command) => command.run());
  return (
    <Section {...sectionProps}>
      <ChipGroup>
        {commands.map((command) => (
          <Chip
            key={command.label}
            label={command.label}
            isDisabled={submission.isPending}
            onPress={() => submission.run(command)}
          />
        ))}
      </ChipGroup>
      {submission.error !== null && <Notice tone="error" message={String(submission.error)} />}
    </Section>
  );
}
