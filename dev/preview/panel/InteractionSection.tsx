import { useCallback, type ReactNode } from 'react';
import { FUNCTIONS_BASE_URL } from '../../addresses';
import type { PreviewPhone } from '../createPreviewPhone';
import { usePolledValue } from './usePolledValue';

export function InteractionSection({
  device,
}: Pick<PreviewPhone, 'device'>): ReactNode {
  const sharedUrl = usePolledValue(
    useCallback(async () => device.shareSheet.sharedUrls.at(-1), [device]),
  );
  return (
    <section>
      <h2>Microphone and links</h2>
      <form
        className="row"
        action={(form) =>
          device.speechRecognizer.dictateText(String(form.get('speech')))
        }
      >
        <input
          name="speech"
          aria-label="Spoken text"
          placeholder="After tapping Speak"
          required
        />
        <button>Say it</button>
      </form>
      {sharedUrl && (
        <a href={sharedUrl} target="_blank">
          Last shared walk
        </a>
      )}
      <a href={`${FUNCTIONS_BASE_URL}/reviewConsole/`} target="_blank">
        Reviewer console
      </a>
    </section>
  );
}
