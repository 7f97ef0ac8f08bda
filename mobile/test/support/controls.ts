import type { ReactTestInstance as Element } from 'react-test-renderer';

/** The state that a screen reader must be able to say for each role that has one. */
const STATES = {
  radio: 'checked',
  checkbox: 'checked',
  switch: 'checked',
  tab: 'selected',
  combobox: 'expanded',
};
const ROLES = ['button', ...Object.keys(STATES)];

const isHidden = ({ props }: Element) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

function textOf(node: Element | string): string {
  if (typeof node === 'string') return node;
  return isHidden(node) ? '' : node.children.map(textOf).join('');
}

function faultOf(control: Element) {
  const { props } = control;
  const label = props['aria-label'] ?? props.accessibilityLabel;
  if (String(control.type) === 'TextInput') return label ? null : 'a field has no name';

  const role = props.role ?? props.accessibilityRole;
  const name = label || textOf(control).trim();
  if (!name) return `a ${role} has no name`;
  if (!ROLES.includes(role)) return `${name} has no role`;
  const state = STATES[role];
  if (state && typeof props.accessibilityState?.[state] !== 'boolean')
    return `${name} does not say if it is ${state}`;
  return null;
}

/** What a screen reader would miss about the fields, and the things to tap, that it can reach under `node`. */
export function controlFaults(node: Element | string): string[] {
  if (typeof node === 'string' || isHidden(node)) return [];
  const { type, props } = node;
  const takesTaps = props.accessible !== false && Boolean(props.onClick ?? props.onPress);
  const isControl = typeof type === 'string' && (String(type) === 'TextInput' || takesTaps);
  const fault = isControl && faultOf(node);
  return [...(fault ? [fault] : []), ...node.children.flatMap(controlFaults)];
}
