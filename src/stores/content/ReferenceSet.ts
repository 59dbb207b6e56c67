import { computed, observable, runInAction } from 'mobx';

type ListIds = () => readonly string[];

/** The ids that other stores refer to, whose content must stay on the phone. */
export class ReferenceSet {
  private readonly sources = observable.array<ListIds>([], { deep: false });
  private readonly union = computed(
    () => new Set(this.sources.flatMap((listIds) => listIds())),
    { keepAlive: true },
  );

  /** In the order of the sources and of each source's list. */
  get ids(): ReadonlySet<string> {
    return this.union.get();
  }

  /** `listIds` must read observable state. */
  addSource(listIds: ListIds): void {
    runInAction(() => this.sources.push(listIds));
  }
}
