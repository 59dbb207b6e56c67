import {
  questionSchema,
  type ApiResponse,
  type Question,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Unsubscribe } from '../../services/system';
import type { GuideContext } from '../guide/guideStores';
import type { Collection } from '../storage/RecordStorage';

export type QuestionInput = Pick<Question, 'id' | 'placeId' | 'text'>;

/** Sends questions, and keeps those of the unfinished walk on the phone. */
export class QuestionStore {
  private questions: Question[] = [];
  private readonly collection: Collection<Question>;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: GuideContext) {
    this.collection = context.storage.openCollection(
      'questions',
      questionSchema,
    );
    makeAutoObservable<this, 'collection' | 'context' | 'questions'>(this, {
      collection: false,
      context: false,
      questions: observableRef,
    });
    context.places.references.addSource(() =>
      this.questions.map(({ placeId }) => placeId),
    );
    context.episodes.references.addSource(() => this.answerIds);
  }

  /** Newest first. Outside a walk, the questions asked outside one. */
  get history(): Question[] {
    return this.questions
      .filter(({ walkId }) => walkId === this.context.walk.record?.id)
      .sort(
        (left, right) => Date.parse(right.askedAt) - Date.parse(left.askedAt),
      );
  }

  private get answerIds(): string[] {
    return this.questions.flatMap(
      ({ answerEpisodeId }) => answerEpisodeId ?? [],
    );
  }

  async start(): Promise<void> {
    const { walk, walkLifecycle } = this.context;
    const storedQuestions = await this.collection.readAllRecords();
    runInAction(() => {
      this.questions = storedQuestions;
      this.unsubscribe = reaction(
        () => walk.record?.id ?? walkLifecycle.interruptedWalk?.id,
        (walkId) => this.deleteQuestionsOfOtherWalks(walkId),
        { fireImmediately: true },
      );
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Makes the stored answers available in `episodes.getEpisodeById`. */
  async loadAnswers(): Promise<void> {
    await this.context.episodes.loadEpisodesById(this.answerIds);
  }

  async fetchSuggestions(placeId: string): Promise<string[]> {
    const { preferences, services } = this.context;
    const { questions } = await services.api.callFunction(
      'listSuggestedQuestions',
      {
        placeId,
        language: preferences.values.language,
      },
    );
    return questions;
  }

  /** Adds the question to `history`, or rejects with an `ApiError`. */
  async askQuestion(input: QuestionInput): Promise<ApiResponse<'askQuestion'>> {
    const { episodes, preferences, services, walk } = this.context;
    const response = await services.api.callFunction('askQuestion', {
      ...input,
      walkId: walk.record?.id,
      language: preferences.values.language,
    });
    if (response.answer) {
      episodes.rememberEpisode(response.answer);
    }
    this.addQuestion(response.question);
    return response;
  }

  private addQuestion(question: Question): void {
    this.questions = [question, ...this.questions];
    if (question.walkId) {
      this.collection.writeRecord(question.id, question);
    }
  }

  private deleteQuestionsOfOtherWalks(currentWalkId: string | undefined): void {
    const staleIds = this.questions
      .filter(({ walkId }) => walkId !== currentWalkId)
      .map(({ id }) => id);
    this.questions = this.questions.filter(({ id }) => !staleIds.includes(id));
    this.collection.deleteRecords(staleIds);
  }
}
