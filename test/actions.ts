import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../src/shared/components/DoubleTapGuard';
import { flushEffects } from './renderApp';

type Name = string | RegExp;

export function waitForDoubleTapWindow() {
  return act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_WINDOW_MS));
}

/** Each press comes long enough after the last not to count as a double tap. */
async function pressByRole(role: string, name: Name) {
  await waitForDoubleTapWindow();
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressByRole('button', name);
  }
}

export function selectRadio(name: Name) {
  return pressByRole('radio', name);
}

export function toggleSwitch(name: Name) {
  return pressByRole('switch', name);
}

export function openTab(name: string) {
  return pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export function openCalculator(title: string) {
  return pressButtons(new RegExp(`^${title}\\.`));
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

/** A result, found by its accessibility label: `Clean rate: 91.7 BPM`. */
export function getFigure(label: Name) {
  return screen.getByLabelText(label);
}

export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(getField(label), text);
  }
}

export async function pickDate(buttonName: Name, date: string) {
  await pressButtons(buttonName);
  fillFields({ 'Pick a date': date });
  await pressButtons('Use this date');
}

export function addStages(stageCount: number) {
  return pressButtons(...Array(stageCount).fill('Increase Stages pumped'));
}

export async function changeAppState(status: 'active' | 'background') {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await flushEffects();
}
