import {
  ApiError,
  getErrorCode,
  type ApiErrorCode,
  type Episode,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef } from 'mobx';
import type { Unsubscribe } from '../../services/system';
import type { GuideContext } from '../guide/guideStores';

interface AnswerOperation<Input, Response> {
  fetchResponse(input: Input): Promise<Response>;
  getAnswer(response: Response): Episode | null | undefined;
}

/**
 * A call of Ask or Camera. It holds the guide until the reply, and then plays
 * the answer. The reply to a request that was reset is ignored.
 */
export class AnswerRequest<Input extends object, Response> {
  input: Input | undefined = undefined;
  response: Response | undefined = undefined;
  errorCode: ApiErrorCode | undefined = undefined;
  private releaseHold?: Unsubscribe;

  constructor(
    private readonly context: GuideContext,
    private readonly operation: AnswerOperation<Input, Response>,
  ) {
    makeAutoObservable<this, 'context' | 'operation'>(this, {
      context: false,
      input: observableRef,
      operation: false,
      response: observableRef,
    });
  }

  get isPending(): boolean {
    return this.input !== undefined && !this.response && !this.errorCode;
  }

  /** Resolves with whether the call succeeded. A failure shows in `errorCode`. */
  async sendRequest(input: Input): Promise<boolean> {
    this.resetRequest();
    this.input = input;
    this.releaseHold = this.context.answerPlayer.holdGuide();
    try {
      this.handleResponse(input, await this.operation.fetchResponse(input));
      return true;
    } catch (error) {
      this.handleError(input, error);
      return false;
    }
  }

  /** Also stops the answer, so the narration resumes. */
  resetRequest(): void {
    this.input = undefined;
    this.response = undefined;
    this.errorCode = undefined;
    this.context.answerPlayer.stopAnswer();
    this.releaseHold?.();
  }

  private handleResponse(input: Input, response: Response): void {
    if (input !== this.input) {
      return;
    }
    this.response = response;
    const answer = this.operation.getAnswer(response);
    if (answer) {
      this.context.answerPlayer.playAnswer(answer);
    }
    this.releaseHold?.();
  }

  private handleError(input: Input, error: unknown): void {
    if (!(error instanceof ApiError)) {
      this.context.services.crashReporter.reportError(error);
    }
    if (input === this.input) {
      this.errorCode = getErrorCode(error);
      this.releaseHold?.();
    }
  }
}
