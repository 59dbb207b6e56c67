import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

const SAMPLE_INTERVAL_MS = 250;

/** Keeps this process's highest resident set size in a file of `directory`. */
export async function recordPeakMemory(
  directory: string,
  functionName: string,
): Promise<never> {
  mkdirSync(directory, { recursive: true });
  let peakRssMb = 0;
  while (true) {
    const rssMb = Math.ceil(process.memoryUsage.rss() / 2 ** 20);
    if (rssMb > peakRssMb) {
      peakRssMb = rssMb;
      writeFileSync(
        join(directory, `${functionName}.${process.pid}`),
        String(rssMb),
      );
    }
    await waitForTimeout(SAMPLE_INTERVAL_MS, undefined, { ref: false });
  }
}

/** The highest value among each function's processes, by function name. */
export function readPeakMemoryMb(directory: string): Record<string, number> {
  const peaksMb: Record<string, number> = {};
  for (const fileName of readdirSync(directory)) {
    const [functionName] = fileName.split('.');
    peaksMb[functionName] = Math.max(
      peaksMb[functionName] ?? 0,
      Number(readFileSync(join(directory, fileName), 'utf8')),
    );
  }
  return peaksMb;
}
