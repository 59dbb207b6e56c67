import { setTimeout as waitForTimeout } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentReference,
  type Timestamp,
  type WriteResult,
} from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';
import { hasErrorCode } from './hasErrorCode';
import { computeHash } from './hashes';

const POLL_INTERVAL_MS = 150;

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export interface LeasedTask<Result> {
  key: string;
  /** Returns the stored result, or `undefined` when there is none yet. */
  readResult(): Promise<Result | undefined>;
  /** Produces the result and stores it where `readResult` finds it. */
  generateResult(): Promise<Result>;
}

export function getLeaseReference(
  { firestore }: Dependencies,
  key: string,
): DocumentReference {
  return firestore.collection('leases').doc(computeHash(key));
}

/** Returns `undefined` when another instance changed the document first. */
async function getWriteTime(
  write: Promise<WriteResult>,
): Promise<Timestamp | undefined> {
  try {
    return (await write).writeTime;
  } catch (error) {
    if (hasErrorCode(error, CONFLICT_CODES)) {
      return undefined;
    }
    throw error;
  }
}

async function acquireLease(
  lease: DocumentReference,
  durationMs: number,
): Promise<Timestamp | undefined> {
  const snapshot = await lease.get();
  const fields = { expiresAt: new Date(Date.now() + durationMs) };
  if (!snapshot.exists) {
    return getWriteTime(lease.create(fields));
  }
  if (snapshot.get('expiresAt').toMillis() > Date.now()) {
    return undefined;
  }
  return getWriteTime(
    lease.update(fields, { lastUpdateTime: snapshot.updateTime }),
  );
}

/**
 * Generates a result once across all instances. Other callers wait for it, and
 * take over when the holder fails or its lease expires.
 */
export async function runWithLease<Result>(
  dependencies: Dependencies,
  task: LeasedTask<Result>,
): Promise<Result> {
  const lease = getLeaseReference(dependencies, task.key);
  while (true) {
    const result = await task.readResult();
    if (result !== undefined) {
      return result;
    }
    const lastUpdateTime = await acquireLease(
      lease,
      dependencies.config.timeoutsMs.lease,
    );
    if (lastUpdateTime) {
      try {
        // The previous holder may have finished since the read above.
        return (await task.readResult()) ?? (await task.generateResult());
      } finally {
        await getWriteTime(lease.delete({ lastUpdateTime }));
      }
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
