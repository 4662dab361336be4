import { screen } from '@testing-library/react-native';

import { buildSavedLines } from '../builders/bus';
import { getHeading } from '../queries';
import { pressButton, pressElement, seedStore } from '../renderApp';
import { getButtonLabels, getMainCardLabel, renderBus } from './renderBus';

const EMPTY_HINT = 'Star the lines you ride';

function getPoleNumbers() {
  return getButtonLabels(/, Pole \d+/).map((label) => Number(label.match(/Pole (\d+)/)[1]));
}

describe('the list of lines', () => {
  test('has My lines, then the lines by kind', async () => {
    await renderBus({ path: '/bus/lines' });
    const sections = screen.getAllByText(/^(My lines|Day|Circular|Night)$/);
    expect(sections.map(({ props }) => props.children)).toEqual(['My lines', 'Day', 'Circular', 'Night']);
  });

  test('shows a starred line under My lines after a restart', async () => {
    const { restart } = await renderBus({ path: '/bus/lines' });
    await pressButton('Star Line 35');
    await restart({ path: '/bus/lines' });
    expect(getButtonLabels(/^Line 35,/)).toHaveLength(2);
    expect(screen.queryByText(EMPTY_HINT)).toBeNull();
  });

  test('is empty again after a star, an unstar and a restart', async () => {
    const { restart } = await renderBus({ path: '/bus/lines' });
    await pressButton('Star Line 35');
    await pressElement(screen.getAllByRole('button', { name: 'Unstar Line 35' })[0]);
    expect(getButtonLabels(/^Line 35,/)).toHaveLength(1);

    await restart({ path: '/bus/lines' });
    expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
  });

  test('marks a saved line that left the network until the rider removes it', async () => {
    await seedStore('savedLines', { lines: buildSavedLines('21', '24') });
    await renderBus();
    expect(getMainCardLabel()).toMatch(/^Bus 21 /);

    await pressButton('All lines');
    expect(screen.getByLabelText('Line 24, No longer available')).toBeOnTheScreen();
    await pressButton('Unstar Line 24');
    expect(screen.queryByLabelText(/Line 24/)).toBeNull();
  });
});

describe('a line', () => {
  test("lists each direction's own poles in order", async () => {
    await renderBus({ path: '/bus/lines' });
    await pressButton(/^Line 35,/);
    expect(getPoleNumbers()).toEqual([507, 10, 13]);
    await pressElement(screen.getByRole('radio', { name: 'To Seminario' }));
    expect(getPoleNumbers()).toEqual([20, 11, 5070, 507]);
  });

  test('marks the nearest pole', async () => {
    await renderBus({ path: '/bus/line/35' });
    expect(getButtonLabels(/Nearest$/)).toEqual(['Coso N.º 80, Pole 10, Nearest']);
  });

  test('shows its service hours', async () => {
    await renderBus({ path: '/bus/line/35' });
    expect(screen.getByText('05:00 – 23:00')).toBeOnTheScreen();
  });

  test('lists every visit of a loop, without direction tabs or a duplicate key', async () => {
    const consoleError = jest.spyOn(console, 'error');
    await renderBus({ path: '/bus/line/Ci3' });
    expect(getPoleNumbers()).toEqual([507, 50, 5070, 50, 507]);
    expect(screen.queryByRole('radio')).toBeNull();
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('opens the tab at a tapped pole with that line', async () => {
    await renderBus({ path: '/bus/line/21' });
    await pressElement(screen.getByRole('radio', { name: 'To Miralbueno' }));
    await pressButton(/^Coso N.º 61/);
    expect(getHeading(/^Coso N.º 61/)).toBeOnTheScreen();
    expect(getMainCardLabel()).toMatch(/^Bus 21 to Miralbueno/);
  });

  test('reopens in the direction in which it was starred', async () => {
    const { restart } = await renderBus({ path: '/bus/line/35' });
    await pressElement(screen.getByRole('radio', { name: 'To Seminario' }));
    await pressButton('Star Line 35');
    await restart({ path: '/bus/line/35' });
    expect(screen.getByRole('radio', { name: 'To Seminario' })).toBeChecked();
  });

  test('that is unknown leads to the list of lines', async () => {
    await renderBus({ path: '/bus/line/24' });
    expect(screen.getByText("We can't find that line")).toBeOnTheScreen();
    await pressButton('All lines');
    expect(getHeading(/^Lines/)).toBeOnTheScreen();
  });
});
