import { StackActions } from '@react-navigation/native';

/** Opening the same screen for another record is a new screen, not new parameters. */
export const recordId = ({ params }) => params?.id;

function reorders(before, after) {
  const places = after.routes
    .map(({ key }) => before.routes.findIndex((route) => route.key === key))
    .filter((place) => place >= 0);
  return places.some((place, at) => place < places[at - 1]);
}

/**
 * Overrides a stack's router so that no action reorders the stack. React Navigation moves a screen that is already
 * open to the top, and react-native-screens on iOS then shows a frozen snapshot in its place. Here that screen is
 * opened a second time, so Back retraces the user's steps. Pass `{ pop: true }` to go back to it instead.
 */
export const keepStackOrder = (router) => ({
  getStateForAction(state, action, options) {
    const next = router.getStateForAction(state, action, options);
    if (!next || !reorders(state, next)) return next;
    const { name, params } = action.payload;
    // An action that names no screen, such as a reset, is left unhandled.
    return router.getStateForAction(state, StackActions.push(name, params), {
      ...options,
      routeGetIdList: {},
    });
  },
});
