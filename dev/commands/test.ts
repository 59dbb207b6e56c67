import { runCommand, runMain } from '../../scripts/runCommand';
import { applyEmulatorEnvironment } from '../stack/environment';
import { startStack } from '../stack/startStack';
import { createTestReviewer } from '../testReviewer';
import { TEST_TIMEOUTS_MS } from '../testTimeouts';

const PART_NAMES = ['unit', 'backend', 'acceptance', 'browser'];

async function main(): Promise<void> {
  const [partName, ...runnerArguments] = process.argv.slice(2);
  if (partName && !PART_NAMES.includes(partName)) {
    throw new Error(
      `part must be one of ${PART_NAMES.join(', ')}, received ${partName}`,
    );
  }
  const isSelected = (name: string): boolean => !partName || partName === name;
  const runVitest = (project: string): Promise<void> =>
    runCommand('vitest', ['run', '--project', project, ...runnerArguments]);

  applyEmulatorEnvironment();
  if (isSelected('unit')) {
    await runVitest('unit');
    await runCommand('jest', [...runnerArguments, '--selectProjects', 'unit']);
  }
  if (partName === 'unit') {
    return;
  }

  // Only the acceptance tests call the stack's own functions.
  const stack = await startStack({
    isSingleProcess: !isSelected('acceptance'),
    timeoutsMs: TEST_TIMEOUTS_MS,
  });
  try {
    if (isSelected('acceptance')) {
      await createTestReviewer(stack);
      await runCommand('jest', [
        ...runnerArguments,
        '--runInBand',
        '--selectProjects',
        'acceptance',
      ]);
    }
    if (isSelected('backend')) {
      await runVitest('backend');
    }
    if (isSelected('browser')) {
      await runVitest('browser');
    }
  } finally {
    await stack.close();
  }
}

runMain(main);
