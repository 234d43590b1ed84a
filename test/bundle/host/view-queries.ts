/** A native view as React commits it. `props` has only what the view's native side declares. */
export interface View {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: View[];
  /** React's reference to the component, to which an event is addressed. */
  instanceHandle: unknown;
}

const ROLES_BY_VIEW_NAME: Record<string, string> = {
  AndroidSwitch: 'switch',
  AndroidTextInput: 'textbox',
  RCTMultilineTextInputView: 'textbox',
  RCTSinglelineTextInputView: 'textbox',
  RCTSwitch: 'switch',
};

/** Returns `view` and its descendants in document order, whether or not the user sees them. */
export function listViews(view: View): View[] {
  return collectViews(view, ({ children }) => children, []);
}

/** Like `listViews`, but without covered screens, unselected tabs, closed menus and what is under a `Modal`. */
export function listVisibleViews(view: View): View[] {
  const views = collectViews(view, listVisibleChildren, []);
  const topModal = views.findLast(isVisibleModal);
  return topModal === undefined ? views : collectViews(topModal, listVisibleChildren, []);
}

/** Like `listVisibleViews`, but without what is hidden from a screen reader. */
export function listAccessibleViews(view: View): View[] {
  const [visibleRoot = view] = listVisibleViews(view);
  return collectViews(visibleRoot, (parent) => listVisibleChildren(parent).filter(isExposedToScreenReader), []);
}

export function isVisibleModal({ name, props }: View): boolean {
  return name === 'ModalHostView' && props.visible === true;
}

export function isTabsHost({ name }: View): boolean {
  return name === 'RNSTabsHostIOS' || name === 'RNSTabsHostAndroid';
}

export function getRole({ name, props }: View): string | undefined {
  return (props.role ?? props.accessibilityRole ?? ROLES_BY_VIEW_NAME[name]) as string | undefined;
}

/** Returns the text of each visible paragraph and native header in `view`. */
export function listTexts(view: View): string[] {
  return listVisibleViews(view).flatMap((descendant) => getOwnText(descendant) || []);
}

/** Returns what a screen reader announces for `view`: its label, or else the names of its children. */
export function getAccessibleName(view: View): string {
  const childNames = (): string[] => view.children.filter(isExposedToScreenReader).map(getAccessibleName);
  return String(view.props.accessibilityLabel ?? (getOwnText(view) || childNames().filter(Boolean).join(' ')));
}

function getOwnText(view: View): string {
  if (view.name === 'RNSScreenStackHeaderConfig' && !view.props.hidden) {
    return String(view.props.title ?? '');
  }
  // On Android an icon is its name in a font of ligatures.
  const isIcon = String(view.props.fontFamily).startsWith('MaterialSymbols');
  const textRuns = view.name === 'RCTText' && !isIcon ? listViews(view) : [];
  return textRuns.map(({ props }) => props.text ?? '').join('');
}

function isExposedToScreenReader({ props }: View): boolean {
  return !props.accessibilityElementsHidden && props.importantForAccessibility !== 'no-hide-descendants';
}

function listVisibleChildren(view: View): View[] {
  const { name, props, children } = view;
  if (name === 'RNSScreenStack') {
    return children.slice(-1);
  }
  if (isTabsHost(view)) {
    const { selectedScreenKey } = props.navStateRequest as { selectedScreenKey: string };
    return children.filter((tab) => tab.props.screenKey === selectedScreenKey);
  }
  // An Android menu has the prop `expanded`.
  return children.filter((child) => child.props.display !== 'none' && child.props.expanded !== false);
}

function collectViews(view: View, listChildren: (parent: View) => View[], views: View[]): View[] {
  views.push(view);
  listChildren(view).forEach((child) => collectViews(child, listChildren, views));
  return views;
}
