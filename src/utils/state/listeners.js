import { createListenerMiddleware } from '@reduxjs/toolkit';

export const listeners = createListenerMiddleware();

/**
 * Answers an event, once the reducers have. Call it at the top level of the file that owns the data.
 * @template Payload
 * @param {{match: (action: unknown) => action is {type: string, payload: Payload}}} event
 * @param {(payload: Payload) => import('@reduxjs/toolkit').UnknownAction | import('../store').Thunk<unknown>} answer
 */
export function on(event, answer) {
  listeners.startListening({
    predicate: (action) => event.match(action),
    async effect({ payload }, { dispatch }) {
      await dispatch(/** @type {any} */ (answer(/** @type {Payload} */ (payload))));
    },
  });
}
