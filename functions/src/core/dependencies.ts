import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Config } from './config';

export interface MediaStore {
  /** `bytes` is at most 900 kB. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  getUrl(key: string): string;
  delete(key: string): Promise<void>;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

/** Handed in by an entry point; the first parameter of every handler. */
export interface Dependencies {
  auth: Auth;
  config: Config;
  firestore: Firestore;
  mailer: Mailer;
  mediaStore: MediaStore;
}
