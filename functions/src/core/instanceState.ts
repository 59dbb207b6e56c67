import type { Dependencies } from './dependencies';

/** Returns a getter for in-memory state that exists once per `Dependencies`. */
export function createInstanceState<State>(
  createState: () => State,
): (dependencies: Dependencies) => State {
  const states = new WeakMap<Dependencies, State>();
  return (dependencies) => {
    const state = states.get(dependencies) ?? createState();
    states.set(dependencies, state);
    return state;
  };
}
