import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** The stack applies these to its top route, whichever route sent them. */
const TOP_ROUTE_ACTION_TYPES = ['GO_BACK', 'POP', 'REPLACE'];

/** Keeps a screen that has already closed from closing another, as a double tap on Back would. */
export function ignoreStaleActions<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isSourceClosed = action.source !== undefined && !state.routes.some(({ key }) => key === action.source);
      const isStale = isSourceClosed && TOP_ROUTE_ACTION_TYPES.includes(action.type);
      return isStale ? state : router.getStateForAction(state, action, options);
    },
  };
}
