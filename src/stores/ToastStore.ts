import { makeAutoObservable } from 'mobx';

export interface Toast {
  /** Already localized. */
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** The one transient message that shows above the current screen. */
export class ToastStore {
  toast: Toast | undefined = undefined;

  constructor() {
    makeAutoObservable(this);
  }

  showToast(toast: Toast): void {
    this.toast = toast;
  }

  dismissToast(): void {
    this.toast = undefined;
  }
}
