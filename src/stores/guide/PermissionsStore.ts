import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/permissions';
import type { Unsubscribe } from '../../services/system';
import type { UserContext } from '../context';
import type { Collection } from '../storage/RecordStorage';

interface PermissionExplanation {
  name: PermissionName;
  /** Accepting opens the system settings instead of the system prompt. */
  needsSettings: boolean;
}

export class PermissionsStore {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    location: 'requestable',
    backgroundLocation: 'requestable',
    notifications: 'requestable',
    camera: 'requestable',
    microphone: 'requestable',
  };
  /** The permission sheet shows it and calls `answerExplanation`. */
  pendingExplanation: PermissionExplanation | undefined = undefined;
  private resolveExplanation?: (isAccepted: boolean) => void;
  private unsubscribe?: Unsubscribe;
  private readonly offeredPermissions: Collection<boolean>;

  constructor(private readonly context: UserContext) {
    this.offeredPermissions = context.storage.openCollection(
      'offeredPermissions',
      z.boolean(),
    );
    makeAutoObservable<this, 'context' | 'offeredPermissions'>(this, {
      context: false,
      offeredPermissions: false,
    });
  }

  async start(): Promise<void> {
    this.unsubscribe = this.context.services.appLifecycle.onChange(
      (isForeground) => isForeground && this.refreshStatuses(),
    );
    await this.refreshStatuses();
  }

  stop(): void {
    this.unsubscribe?.();
    this.answerExplanation(false);
  }

  isGranted(name: PermissionName): boolean {
    return this.statuses[name] === 'granted';
  }

  async refreshStatuses(): Promise<void> {
    const { permissions } = this.context.services;
    await Promise.all(
      PERMISSION_NAMES.map((name) =>
        this.updateStatus(name, permissions.getStatus(name)),
      ),
    );
  }

  /**
   * Explains a missing permission, then shows the system prompt or opens the
   * settings. Resolves with whether the permission is granted.
   */
  async requestPermission(name: PermissionName): Promise<boolean> {
    await this.refreshStatuses();
    if (this.isGranted(name)) {
      return true;
    }
    const needsSettings = this.statuses[name] !== 'requestable';
    if (await this.showExplanation({ name, needsSettings })) {
      await (needsSettings ? this.openSettings() : this.showSystemPrompt(name));
    }
    return this.isGranted(name);
  }

  /** Requests an optional permission, unless the user was asked before. */
  async offerPermission(name: PermissionName): Promise<void> {
    if (
      this.statuses[name] === 'requestable' &&
      !(await this.offeredPermissions.readRecord(name))
    ) {
      await this.requestPermission(name);
      await this.offeredPermissions.writeRecord(name, true);
    }
  }

  answerExplanation(isAccepted: boolean): void {
    this.pendingExplanation = undefined;
    this.resolveExplanation?.(isAccepted);
  }

  /** For a screen that explains the permission itself. */
  async showSystemPrompt(name: PermissionName): Promise<void> {
    const { permissions } = this.context.services;
    await this.updateStatus(name, permissions.requestPermission(name));
  }

  openSettings(): Promise<void> {
    const { crashReporter, permissions } = this.context.services;
    return permissions
      .openSettings()
      .catch((error) => crashReporter.reportError(error));
  }

  private showExplanation(
    explanation: PermissionExplanation,
  ): Promise<boolean> {
    this.answerExplanation(false);
    this.pendingExplanation = explanation;
    return new Promise((resolve) => {
      this.resolveExplanation = resolve;
    });
  }

  private async updateStatus(
    name: PermissionName,
    statusPromise: Promise<PermissionStatus>,
  ): Promise<void> {
    try {
      const status = await statusPromise;
      runInAction(() => {
        this.statuses[name] = status;
      });
    } catch (error) {
      this.context.services.crashReporter.reportError(error);
    }
  }
}
