import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** The text inputs of one screen, in the order that they appear. */
export type FocusOrder = {
  /** Returns the function that removes `input` again. */
  registerInput(input: TextInput): () => void;
  getFocusedInput(): TextInput | undefined;
  /** Focuses the input after `input`, or closes the keyboard at the last. */
  focusNextInput(input: TextInput): void;
};

/** The `compareDocumentPosition` bit for "the other node comes later". */
const POSITION_FOLLOWING = 4;

function isBefore(input: TextInput, otherInput: TextInput): boolean {
  return (input.compareDocumentPosition(otherInput) & POSITION_FOLLOWING) !== 0;
}

export function createFocusOrder(): FocusOrder {
  const inputs = new Set<TextInput>();
  return {
    registerInput(input) {
      inputs.add(input);
      return () => inputs.delete(input);
    },
    getFocusedInput: () => [...inputs].find(input => input.isFocused()),
    focusNextInput(input) {
      // Optional fields mount late, so registration order is not screen order.
      const [nextInput] = [...inputs]
        .filter(candidate => isBefore(input, candidate))
        .sort((first, second) => (isBefore(first, second) ? -1 : 1));
      if (nextInput) {
        nextInput.focus();
      } else {
        input.blur();
      }
    },
  };
}

export const FocusOrderContext = createContext<FocusOrder | null>(null);
