import { useEffect, useState, type ReactNode } from 'react';
import { setFaults, type Faults } from '../../controlClient';
import { Select } from './fields';

const FAULT_PRESETS: Record<string, Faults> = {
  None: {},
  'Slow providers': { providers: { all: { delayMs: 3000 } } },
  'Failing providers': { providers: { all: { status: 500 } } },
  'Slow media store': { media: { delayMs: 5000 } },
  'Failing media store': { media: { isFailing: true } },
  'Failing mail server': { isMailFailing: true },
};

export function FaultSection(): ReactNode {
  const [presetName, setPresetName] = useState('None');
  useEffect(() => {
    setFaults(FAULT_PRESETS[presetName]);
  }, [presetName]);
  return (
    <section>
      <h2>Backend</h2>
      <Select
        label="Fault"
        options={Object.keys(FAULT_PRESETS)}
        value={presetName}
        onChange={setPresetName}
      />
    </section>
  );
}
