import type { ReactNode } from 'react';
import type { SimulatedWalker } from '../../fakes/SimulatedWalker';
import type { Tour } from '../../providers/dataset';
import { Select } from './fields';

const PROMPT_OPTION = 'Choose…';

interface PositionSectionProps {
  tour: Tour;
  walker: SimulatedWalker;
}

export function PositionSection({
  tour,
  walker,
}: PositionSectionProps): ReactNode {
  function jumpToDestination(name: string): void {
    const destination = tour.destinations.find(
      (candidate) => candidate.name === name,
    );
    if (destination) {
      walker.jumpToPosition(destination.position);
    }
  }

  function jumpToCoordinates(form: FormData): void {
    const [lat, lon] = String(form.get('coordinates')).split(',').map(Number);
    walker.jumpToPosition({ lat, lon });
  }

  return (
    <section>
      <h2>Position</h2>
      <Select
        label="Jump to a place"
        options={[PROMPT_OPTION, ...tour.destinations.map(({ name }) => name)]}
        value={PROMPT_OPTION}
        onChange={jumpToDestination}
      />
      <form className="row" action={jumpToCoordinates}>
        <input
          name="coordinates"
          aria-label="Latitude, longitude"
          placeholder="48.8530, 2.3499"
          pattern=" *-?[\d.]+ *, *-?[\d.]+ *"
          required
        />
        <button>Jump</button>
      </form>
      <div className="row">
        <button onClick={() => walker.walkPath(tour.path)}>
          Walk the sample path
        </button>
        <button onClick={() => walker.stopWalking()}>Stand still</button>
      </div>
    </section>
  );
}
