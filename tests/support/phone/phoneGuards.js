import { format } from 'node:util';
import phoneStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { StyleSheet } from 'react-native';
import { errorLog } from '../../../app/platform/errorLog';

/** Warnings that libraries print whatever the app does. */
const THIRD_PARTY = [
  // react-native-draggable-flatlist
  /^InteractionManager has been deprecated/,
  // React, when a timer happens to fire between two steps of a test, as those of the tab navigator and lists do.
  /^An update to \S+ inside a test was not wrapped in act/,
];

/** Fails a test in which anything else was logged as an error or a warning. */
export function failOnConsole() {
  const logged = [];
  console.error = console.warn = (...parts) => void logged.push(format(...parts));
  afterEach(() => {
    expect(logged.splice(0).filter((text) => !THIRD_PARTY.some((known) => known.test(text)))).toEqual([]);
  });
}

/** Fails a test in which the app caught a mistake in its own code, and only logged it. */
export function failOnLoggedBugs() {
  afterEach(async () => {
    const bugs = errorLog.get().filter((entry) => /^(Type|Reference)Error/m.test(entry));
    await errorLog.clear();
    expect(bugs).toEqual([]);
  });
}

/** What in a rendered tree (`toJSON()`) a browser would take, and a phone would not. */
export function webOnlyParts(node, inText = false) {
  if (typeof node === 'string') return inText ? [] : [`“${node}” is outside a Text`];
  if (Array.isArray(node)) return node.flatMap((child) => webOnlyParts(child, inText));
  if (!node) return [];
  const unknown = Object.keys(StyleSheet.flatten(node.props.style) ?? {}).filter((key) => !phoneStyles[key]);
  return [
    ...unknown.map((key) => `A phone has no style “${key}”`),
    ...webOnlyParts(node.children, node.type === 'Text'),
  ];
}
