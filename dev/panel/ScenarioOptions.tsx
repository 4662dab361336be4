import ky from 'ky';
import { useEffect, useState, type ReactElement } from 'react';

import { SCENARIOS, type ScenarioName } from '../mock-upstream/scenarios';
import { OptionGroup } from './OptionGroup';

const SCENARIO_URL = `${process.env.EXPO_PUBLIC_MOCK_URL ?? 'http://127.0.0.1:3001'}/control/scenario`;

interface ScenarioState {
  name?: ScenarioName;
  error?: string;
}

function readScenarioState(response: ReturnType<typeof ky>): Promise<ScenarioState> {
  return response.json<ScenarioState>().catch((error: unknown) => ({ error: String(error) }));
}

export function ScenarioOptions(): ReactElement {
  const [state, setState] = useState<ScenarioState>({});
  useEffect(() => {
    void readScenarioState(ky.get(SCENARIO_URL)).then(setState);
  }, []);

  return (
    <OptionGroup
      title="Scenario"
      options={SCENARIOS}
      selectedName={state.name}
      onSelect={(name) => void readScenarioState(ky.post(`${SCENARIO_URL}/${name}`)).then(setState)}
      note={state.error ?? 'The server caches live data for up to 30 s, and the timetable until it restarts.'}
    />
  );
}
