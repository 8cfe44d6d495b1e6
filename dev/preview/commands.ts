import type { FakeServices } from '@/dev/fakes/create-fake-services';

interface Command {
  label: string;
  /** The query value that the panel's button sends. */
  argument?: number;
  run(services: FakeServices, argument: number): void | Promise<void>;
}

/** One-time changes to the stored data, by query parameter. They run in order, before start-up. */
export const COMMANDS: Record<string, Command> = {
  reset: {
    label: 'Reset app data',
    run({ values, files }) {
      values.clear();
      files.clear();
    },
  },
  wipeKeyValueStore: { label: 'Wipe key-value store', run: ({ values }) => values.clear() },
};

/** The argument of each command to run, by command name. */
export type CommandArguments = Record<string, number>;

export async function runCommands(
  services: FakeServices,
  commandArguments: CommandArguments,
): Promise<void> {
  for (const [name, command] of Object.entries(COMMANDS)) {
    const argument = commandArguments[name];
    if (argument) await command.run(services, argument);
  }
}
