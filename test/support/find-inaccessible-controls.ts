const CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isHidden({ props }) {
  return props['aria-hidden'] === true || props.importantForAccessibility === 'no';
}

/** `Pressable` gives its host view `onClick`. One that is not `accessible` is reached by an accessibility action. */
function isControl({ type, props }) {
  return CONTROL_TYPES.includes(type) || (props.onClick !== undefined && props.accessible !== false);
}

function getAccessibleName(node) {
  if (typeof node === 'string') {
    return node;
  }
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return isHidden(node) ? '' : (label ?? (node.children ?? []).map(getAccessibleName).join(''));
}

function describeProblems(control, hasAccessibleAncestor) {
  const name = getAccessibleName(control);
  const hasRole =
    CONTROL_TYPES.includes(control.type) || Boolean(control.props.role ?? control.props.accessibilityRole);
  return [name === '' && 'no label', !hasRole && 'no role', hasAccessibleAncestor && 'accessible ancestor']
    .filter(Boolean)
    .map((problem) => `${control.type} "${name}": ${problem}`);
}

/** Describes each control of a rendered tree that has no label or role, or that an accessible ancestor hides. */
export function findInaccessibleControls(node, hasAccessibleAncestor = false) {
  if (typeof node === 'string' || isHidden(node)) {
    return [];
  }
  return [
    ...(isControl(node) ? describeProblems(node, hasAccessibleAncestor) : []),
    ...(node.children ?? []).flatMap((child) =>
      findInaccessibleControls(child, hasAccessibleAncestor || node.props.accessible === true),
    ),
  ];
}
