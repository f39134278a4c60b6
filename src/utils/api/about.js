import { asFailure, send } from '../session/http';
import { reconnected } from '../state/events';
import { on } from '../state/listeners';
import { api } from './api';

/** @import { About } from '../rules/schemas/about' */
/** @import { Dispatch } from '../store' */

const aboutApi = api.enhanceEndpoints({ addTagTypes: ['About'] }).injectEndpoints({
  endpoints: (build) => ({
    about: build.query({
      /**
       * Sent with no token, as Welcome needs it too.
       * @param {void} _nothing
       */
      queryFn: (_nothing, { dispatch }) =>
        /** @type {Dispatch} */ (dispatch)(send({ url: '/about' })).then(
          (/** @type {About} */ data) => ({ data }),
          (error) => ({ error: asFailure(error) }),
        ),
      providesTags: ['About'],
    }),
  }),
});

export const { useAboutQuery } = aboutApi;

on(reconnected, () => aboutApi.util.invalidateTags(['About']));
