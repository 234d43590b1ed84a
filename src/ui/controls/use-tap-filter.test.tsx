import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createTapEvent, tapElement } from '../../../test/support/press-button-twice';
import { Button } from './button';
import { SwitchRow } from '../lists/switch-row';
import { recordSystemTap } from './use-tap-filter';

jest.useFakeTimers();
afterEach(() => jest.advanceTimersByTime(1000));

/** Returns the labels of the controls that have acted, in order. */
async function renderControls() {
  const actions = [];
  await render(
    <>
      <Button label="Done" onPress={() => actions.push('Done')} />
      <Button label="Save" onPress={() => actions.push('Save')} />
      <Button label="0" isRepeatable onPress={() => actions.push('0')} />
      <SwitchRow title="Cleared" value={false} onValueChange={() => actions.push('Cleared')} />
    </>,
  );
  return actions;
}

const tapButton = (name, options) => tapElement(screen.getByRole('button', { name }), options);

describe('a second tap', () => {
  it.each([
    ['on another control at the same position', 'Done', 'Save', { delayMs: 250 }],
    ['a few points from the first', 'Done', 'Save', { delayMs: 120, pageX: 110, pageY: 110 }],
    ['on the far end of the same control', 'Done', 'Done', { delayMs: 120, pageX: 300 }],
    ['on a key that has appeared under the finger', 'Done', '0', { delayMs: 120 }],
  ])('is ignored %s', async (_description, firstName, secondName, secondTap) => {
    const actions = await renderControls();

    await tapButton(firstName);
    await tapButton(secondName, secondTap);

    expect(actions).toEqual([firstName]);
  });

  it.each([
    ['on the same key', '0', '0', { delayMs: 120 }],
    ['on a button beside a key', '0', 'Save', { delayMs: 120, pageY: 110 }],
    ['on the adjacent control', 'Done', 'Save', { delayMs: 120, pageY: 148 }],
    ['after half a second', 'Done', 'Done', { delayMs: 500 }],
  ])('is accepted %s', async (_description, firstName, secondName, secondTap) => {
    const actions = await renderControls();

    await tapButton(firstName);
    await tapButton(secondName, secondTap);

    expect(actions).toEqual([firstName, secondName]);
  });

  it('is accepted without a position, as from a screen reader', async () => {
    const actions = await renderControls();

    await userEvent.press(screen.getByText('Done'));
    await userEvent.press(screen.getByText('Done'));

    expect(actions).toEqual(['Done', 'Done']);
  });

  it('is ignored after a tap that closed a system dialog', async () => {
    const actions = await renderControls();

    recordSystemTap();
    await tapButton('Save');

    expect(actions).toEqual([]);
  });

  it('does not toggle a switch that has moved under the finger', async () => {
    const actions = await renderControls();

    await tapButton('Done');
    await fireEvent(screen.getByRole('switch'), 'touchStart', createTapEvent({ delayMs: 120 }));
    await fireEvent(screen.getByRole('switch'), 'valueChange', true);

    expect(actions).toEqual(['Done']);
  });
});

it('ignores the third tap of a triple tap', async () => {
  const actions = await renderControls();

  await tapButton('Save');
  await tapButton('Save', { delayMs: 250 });
  await tapButton('Save', { delayMs: 250 });

  expect(actions).toEqual(['Save']);
});
