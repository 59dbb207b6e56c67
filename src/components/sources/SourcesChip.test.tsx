import type { SourceRef } from '@hereabouts/contracts';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildEpisode } from '../../../tests/support/builders';
import { createWrapper } from '../../../tests/support/createWrapper';
import { createTownServices, launchGuide } from '../../../tests/support/guide';
import { SourcesChip } from './SourcesChip';

const [CITED_SOURCE] = buildEpisode().sources;
const UNCITED_SOURCE = { ...CITED_SOURCE, title: 'Mühle', language: 'de' };

async function renderChip(sources: SourceRef[]) {
  const { rootStore } = await launchGuide(createTownServices());
  render(<SourcesChip episode={buildEpisode({ sources })} />, {
    wrapper: createWrapper(rootStore),
  });
}

test('counts only the sources that a sentence cites', async () => {
  await renderChip([CITED_SOURCE, UNCITED_SOURCE]);

  expect(screen.getByRole('button')).toHaveAccessibleName('Sources · 1');
});

test('lists an uncited source after the Further reading heading', async () => {
  await renderChip([CITED_SOURCE, UNCITED_SOURCE]);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.root).toHaveTextContent(/Further reading.*Mühle/);
});

test('omits Further reading when every source is cited', async () => {
  await renderChip([CITED_SOURCE]);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByRole('heading')).toHaveTextContent('Sources');
});
