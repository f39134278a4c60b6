import { locateDevice } from '../device/location';
import { request } from '../session/request';
import { api, onSuccess } from './api';

/** @import { PickedPhoto } from '../device/photoPicker' */
/** @import { LocationInput, ProfileInput } from '../rules/schemas/profile' */
/** @import { City, Me, Photo, PublicProfile } from '../rules/schemas/replies' */
/** @import { Thunk } from '../store' */

const LOCATION_LIFETIME_MS = 24 * 60 * 60_000;
const UPLOAD_TIMEOUT_MS = 3 * 60_000;

/** @param {Me} me */
const asMe = (me) => me;

const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({
      /** @param {void} _ */
      query: (_) => ({ url: '/me' }),
      transformResponse: asMe,
      providesTags: ['Me'],
    }),
    profile: build.query({
      /** @param {string} userId */
      query: (userId) => ({ url: `/profiles/${encodeURIComponent(userId)}` }),
      /** @param {PublicProfile} profile */
      transformResponse: (profile) => profile,
      providesTags: ['Profile'],
    }),
    cities: build.query({
      /** @param {string} q */
      query: (q) => ({ url: '/cities', params: { q } }),
      /** @param {{items: City[]}} reply */
      transformResponse: (reply) => reply.items,
    }),
    createProfile: build.mutation({
      /** @param {Partial<ProfileInput>} data */
      query: (data) => ({ method: 'POST', url: '/profile', data }),
      transformResponse: asMe,
    }),
    updateProfile: build.mutation({
      /** @param {Partial<ProfileInput>} data */
      query: (data) => ({ method: 'PATCH', url: '/profile', data }),
      transformResponse: asMe,
      // Only these change whom Discover shows, and reloading it loses the member's place.
      invalidatesTags: (result, error, { intent, location }) =>
        (intent || location ? onSuccess('Profile', 'Discover') : onSuccess('Profile'))(
          result,
          error,
        ),
      onQueryStarted: (_changes, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(cacheMe(data)),
          () => {},
        ),
    }),
    setLocation: build.mutation({
      /** @param {LocationInput} data */
      query: (data) => ({ method: 'PUT', url: '/location', data }),
      invalidatesTags: onSuccess('Me', 'Discover'),
    }),
  }),
});

export const {
  useMeQuery,
  useProfileQuery,
  useCitiesQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
} = profileApi;

/**
 * @param {Me} value
 * @returns {import('@reduxjs/toolkit').UnknownAction}
 */
const cacheMe = (value) =>
  profileApi.util.upsertQueryEntries([{ endpointName: 'me', arg: undefined, value }]);

/**
 * Lets a profile's page open at once on what a list already has.
 * @param {PublicProfile} value
 */
export const cacheProfile = (value) =>
  profileApi.util.upsertQueryEntries([{ endpointName: 'profile', arg: value.id, value }]);

/**
 * @param {PickedPhoto} picked
 * @param {(fraction: number) => void} onProgress
 * @returns {Thunk<Promise<Photo>>}
 */
export function uploadPhoto({ formPart }, onProgress) {
  const data = new FormData();
  data.append('photo', formPart);
  return request({
    method: 'POST',
    url: '/photos',
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/**
 * Updates a device location that is over a day old. A chosen city is never replaced.
 * @returns {Thunk<Promise<void>>}
 */
export const refreshLocation = () => async (dispatch) => {
  async function isDue() {
    const { data } = await dispatch(
      profileApi.endpoints.me.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    const location = data?.profile?.location;
    const isOld =
      location?.source === 'device' &&
      Date.now() - Date.parse(location.updatedAt) > LOCATION_LIFETIME_MS;
    return isOld && data?.user.id;
  }

  const dueFor = await isDue();
  if (!dueFor) return;
  const found = await locateDevice();
  // Locating can take long enough for the member to choose a city, or sign out.
  if ('position' in found && (await isDue()) === dueFor) {
    await dispatch(profileApi.endpoints.setLocation.initiate(found.position, { track: false }));
  }
};
