import { backupCommand, restoreCommand } from './commands/backups';
import { resetPasswordCommand } from './commands/resetPassword';
import { serveCommand } from './commands/serve';
import { OperatorError } from './errors';
import type { Environment } from './settings';

interface Command {
  name: string;
  /** The name of its one argument, if it takes one. */
  argument?: string;
  summary: string;
  run(env: Environment, argument: string): Promise<void>;
}

const COMMANDS: Command[] = [
  { name: 'serve', summary: 'Run the server (the default)', run: serveCommand },
  {
    name: 'backup',
    argument: 'FILE',
    summary: 'Write all data to one file; the server may be running',
    run: backupCommand,
  },
  {
    name: 'restore',
    argument: 'FILE',
    summary: 'Put a backup in place of all data; stop the server first',
    run: restoreCommand,
  },
  {
    name: 'reset-password',
    argument: 'EMAIL',
    summary: 'Give an account a new password and sign it out everywhere',
    run: resetPasswordCommand,
  },
];

const usage = ({ name, argument }: Command) => (argument ? `${name} ${argument}` : name);

const HELP = [
  'Commands:',
  ...COMMANDS.map((command) => `  ${usage(command).padEnd(22)}${command.summary}`),
  '',
  'Settings are environment variables, such as PORT, DATA_DIR and DATABASE_URL. See docs/settings.md.',
].join('\n');

async function main([name = 'serve', ...rest]: string[]): Promise<void> {
  if (name === 'help' || [name, ...rest].some((word) => word === '--help' || word === '-h')) {
    return console.log(HELP);
  }
  const command = COMMANDS.find((known) => known.name === name);
  if (!command) throw new OperatorError(`There is no command "${name}".\n\n${HELP}`);
  if (rest.length !== (command.argument ? 1 : 0)) throw new OperatorError(`Usage: ${usage(command)}`);
  await command.run(process.env, rest[0] ?? '');
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
