import { runCommand, runMain } from '../../scripts/runCommand';
import { PORTS } from '../addresses';

/** Lets an Android phone or emulator reach the local servers at 127.0.0.1. */
async function main(): Promise<void> {
  const { auth, functions, metro, providers } = PORTS;
  for (const port of [auth, functions, metro, providers]) {
    await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}

runMain(main);
