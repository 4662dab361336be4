import type { Scenario } from './scenarios';

/** The state from which one response is built. */
export interface Simulation {
  scenario: Scenario;
  updatedAt: Date;
  /** Determines vehicle positions and bike counts. */
  seconds: number;
}

export function createSimulation(scenario: Scenario, now: Date): Simulation {
  return {
    scenario,
    updatedAt: new Date(now.getTime() - (scenario.dataAgeMinutes ?? 0) * 60_000),
    seconds: scenario.isClockRunning ? Math.floor(now.getTime() / 1000) : 0,
  };
}
