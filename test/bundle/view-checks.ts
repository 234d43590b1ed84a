import { containsAmount } from '../support/find-shown-amounts';
import { getAccessibleName, getRole, listAccessibleViews, listTexts, listVisibleViews } from './host/view-queries';

const CONTROL_ROLES = [
  'adjustable',
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
];

/** The props that a person sees or hears. `content` is the text of an SVG element. */
const SHOWN_PROP_PATTERN = /^(accessibility(Label|Hint|Value|Actions)|content|label|text|title)$/;

/** Returns the visible screen of each nested stack, outermost first. */
export function listScreens(root) {
  return listVisibleViews(root).filter(({ props }) => props.screenId !== undefined);
}

/** Returns the headers that the user sees. */
export function listHeaders(root) {
  return listVisibleViews(root).filter(({ name, props }) => name === 'RNSScreenStackHeaderConfig' && !props.hidden);
}

/** `Pressable` is `focusable`. One that is not `accessible` is reached by an accessibility action instead. */
function isControl(view) {
  return CONTROL_ROLES.includes(getRole(view)) || Boolean(view.props.focusable && view.props.accessible);
}

/** Describes each control that has no name or no role, or that an accessible ancestor without actions hides. */
export function findInaccessibleControls(root) {
  const views = listAccessibleViews(root);
  const nestedViews = new Set(
    views
      .filter(({ props }) => props.accessible && !props.accessibilityActions)
      .flatMap((view) => listAccessibleViews(view).slice(1)),
  );
  return views.filter(isControl).flatMap((control) => {
    const name = getAccessibleName(control);
    return [name === '' && 'no name', !getRole(control) && 'no role', nestedViews.has(control) && 'accessible ancestor']
      .filter(Boolean)
      .map((defect) => `${control.name} "${name}": ${defect}`);
  });
}

/** Returns the texts and accessibility props that contain an amount. */
export function findShownAmounts(root) {
  const propTexts = listVisibleViews(root)
    .flatMap(({ props }) => Object.entries(props))
    .filter(([name]) => SHOWN_PROP_PATTERN.test(name))
    .map(([, value]) => JSON.stringify(value) ?? '');
  return [...new Set([...listTexts(root), ...propTexts])].filter(containsAmount);
}
