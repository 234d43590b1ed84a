const KEY_LABELS = {
  '.': 'Decimal point',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '±': 'Change sign',
  '⌫': 'Backspace',
};

/** Returns the accessibility label of each keypad key in `keys`. "±" is the sign key and "⌫" is backspace. */
export function getKeyLabels(keys) {
  return [...keys].map((key) => KEY_LABELS[key] ?? key);
}
