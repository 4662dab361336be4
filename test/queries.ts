import { screen } from '@testing-library/react-native';

/** Finds text that is on screen but hidden from screen readers, such as the verdict strip. */
export function queryVisibleText(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

export function queryVerdict() {
  return (
    screen.queryAllByText(/make it walking|Walking, take|You're at the stop|these buses/, {
      includeHiddenElements: true,
    })[0] ?? null
  );
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
