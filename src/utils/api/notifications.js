import { request } from '../session/request';
import { write } from '../session/write';
import { reconnected } from '../state/events';
import { on } from '../state/listeners';
import { api } from './api';

/** @import { NotificationSettings } from '../rules/schemas/notifications' */

const url = '/me/notifications';

const notificationsApi = api.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
  endpoints: (build) => ({
    notificationSettings: build.query({
      /** @param {void} _ */
      query: (_) => ({ url }),
      /** @param {NotificationSettings} settings */
      transformResponse: (settings) => settings,
      providesTags: ['Notifications'],
    }),
  }),
});

export const { useNotificationSettingsQuery } = notificationsApi;

on(reconnected, () => notificationsApi.util.invalidateTags(['Notifications']));

/**
 * @param {keyof NotificationSettings} name
 * @param {boolean} isOn
 * @returns {import('../store').Thunk<Promise<void>>}
 */
export const changeNotificationSetting = (name, isOn) => async (dispatch) => {
  await dispatch(
    write(
      { method: 'PATCH', url, data: { [name]: isOn } },
      { reread: async () => (await dispatch(request({ url })))[name] === isOn },
    ),
  );
  // Only this one is taken, as the replies for two switches may cross.
  dispatch(
    notificationsApi.util.updateQueryData('notificationSettings', undefined, (settings) => {
      settings[name] = isOn;
    }),
  );
};
