const TOP_ROUTE_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Overrides a stack `router` to ignore `goBack` and `replace` from a screen that has already closed,
 * as on a double tap. By default they would remove the screen beneath it.
 */
export function ignoreStaleActions(router) {
  return {
    getStateForAction(state, action, options) {
      const isStale =
        TOP_ROUTE_ACTION_TYPES.includes(action.type) &&
        action.source !== undefined &&
        !state.routes.some((route) => route.key === action.source);
      return isStale ? state : router.getStateForAction(state, action, options);
    },
  };
}
