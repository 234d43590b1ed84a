/** Cents, a currency symbol before a digit, a compact amount such as "1.2K", or a percentage. */
const AMOUNT_PATTERN = /\d\.\d\d(?![.\d])|\$\d|\d[KM]\b|\d%/;

/** Amounts that do not come from the budget: an empty field's zero, and the samples on Currency and Shortcuts. */
const PLACEHOLDER_PATTERN = /\$?(?<![\d,.])(0|0\.00|1,234,567\.25|amount=4\.50)(?![\d.])/g;

/** The props that are displayed or read by a screen reader. `content` is the text of an SVG element. */
const SHOWN_PROP_PATTERN = /^(aria-(label|valuetext)|accessibility(Label|Hint|Value|Actions)|value|title|content)$/;

export function containsAmount(text) {
  return AMOUNT_PATTERN.test(text.replace(PLACEHOLDER_PATTERN, ''));
}

function getTextContent(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getTextContent).join('');
}

function listShownTexts(node) {
  if (typeof node === 'string') {
    return [];
  }
  const propTexts = Object.entries(node.props)
    .filter(([name]) => SHOWN_PROP_PATTERN.test(name))
    .map(([, value]) => JSON.stringify(value) ?? '');
  const ownText = node.type === 'Text' ? getTextContent(node) : '';
  return [ownText, ...propTexts, ...(node.children ?? []).flatMap(listShownTexts)];
}

/** Returns the texts and accessibility labels in `tree` that contain an amount, hidden elements included. */
export function findShownAmounts(tree) {
  return [...new Set(listShownTexts(tree))].filter(containsAmount);
}
