import {
  questionTextSchema,
  type ApiResponse,
  type Place,
  type Question,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { Unsubscribe } from '../../services/system';
import { runInBackground } from '../backgroundTask';
import type { GuideContext } from '../guide/guideStores';
import { combineSubscriptions } from '../guide/subscriptions';
import { AnswerRequest } from './AnswerRequest';
import { DictationStore } from './DictationStore';
import type { QuestionInput, QuestionStore } from './QuestionStore';

type Context = GuideContext & { questions: QuestionStore };

/** The state of the Ask screen while it is open. */
export class AskStore {
  text = '';
  /** Follows the guide's subject, except while a question is in progress. */
  place: Place | undefined;
  readonly dictation: DictationStore;
  readonly request: AnswerRequest<QuestionInput, ApiResponse<'askQuestion'>>;
  private selectedQuestionId: string | undefined = undefined;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    this.place = context.guide.subjectPlace;
    this.dictation = new DictationStore(context, {
      onTranscript: (text) => this.setText(text),
      onFinished: () => this.submitQuestion(),
    });
    this.request = new AnswerRequest(context, {
      fetchResponse: (input) => context.questions.askQuestion(input),
      getAnswer: ({ answer }) => answer,
    });
    makeAutoObservable<this, 'context'>(this, {
      context: false,
      place: observableRef,
    });
  }

  get hasText(): boolean {
    return this.text.trim() !== '';
  }

  get isTextTooLong(): boolean {
    return this.hasText && !questionTextSchema.safeParse(this.text).success;
  }

  get isQuestionInProgress(): boolean {
    return this.hasText || this.dictation.isListening || this.request.isPending;
  }

  /** The entry of the history that is shown in full. */
  get selectedQuestion(): Question | undefined {
    return this.context.questions.history.find(
      ({ id }) => id === this.selectedQuestionId,
    );
  }

  get earlierQuestions(): Question[] {
    return this.context.questions.history.filter(
      ({ id }) => id !== this.selectedQuestionId,
    );
  }

  /** The text of the pending, failed or selected question. */
  get displayedQuestionText(): string | undefined {
    return (this.request.input ?? this.selectedQuestion)?.text;
  }

  start(): void {
    const { guide, questions, services } = this.context;
    runInBackground(questions.loadAnswers(), services);
    this.unsubscribe = combineSubscriptions(
      reaction(
        () => !this.isQuestionInProgress && guide.subjectPlace,
        (place) => place && this.setPlace(place),
      ),
      // A walk that is ended from its notification takes its history along.
      reaction(
        () => this.context.walk.isActive,
        () => this.request.resetRequest(),
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
    this.dictation.resetDictation();
    this.request.resetRequest();
  }

  editText(text: string): void {
    this.dictation.resetDictation();
    this.setText(text);
  }

  /** The field keeps its text until the server has replied to that text. */
  async submitQuestion(text = this.text): Promise<void> {
    const parsedText = questionTextSchema.safeParse(text).data;
    if (parsedText && this.place && !this.request.isPending) {
      await this.sendQuestion({
        id: createUuid(),
        placeId: this.place.id,
        text: parsedText,
      });
    }
  }

  /** Keeps the id, because the failed call may have reached the server. */
  async retryQuestion(): Promise<void> {
    if (this.request.input && this.request.errorCode) {
      await this.sendQuestion(this.request.input);
    }
  }

  selectQuestion(questionId: string): void {
    this.request.resetRequest();
    this.selectedQuestionId = questionId;
  }

  /** Whether asking `text` here again would repeat an answer. */
  wasAsked(text: string): boolean {
    return this.context.questions.history.some(
      (question) =>
        question.placeId === this.place?.id &&
        question.text === text &&
        !question.isRepeatable,
    );
  }

  private async sendQuestion(input: QuestionInput): Promise<void> {
    this.dictation.resetDictation();
    this.selectedQuestionId = input.id;
    const hasSucceeded = await this.request.sendRequest(input);
    if (
      hasSucceeded &&
      questionTextSchema.safeParse(this.text).data === input.text
    ) {
      this.setText('');
    }
  }

  private setText(text: string): void {
    this.text = text;
  }

  private setPlace(place: Place): void {
    this.place = place;
  }
}
