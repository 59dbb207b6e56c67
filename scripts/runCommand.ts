import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getProjectPath } from './projectPaths';

/** Runs a program in the project's root, and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: getProjectPath(),
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} exited with code ${exitCode}`,
    );
  }
}

/** Exits when `main` settles, and prints a failure as a single message. */
export function runMain(main: () => Promise<void>): void {
  main().then(
    () => process.exit(0),
    (error: Error) => {
      console.error(process.env.DEBUG ? error : error.message);
      process.exit(1);
    },
  );
}
