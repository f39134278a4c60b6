// A profile as it stands in a form, and its translation to and from the API.
import { plainDigits } from '../rules/digits';
import { byGroup } from '../rules/identities';

/** @import { PickedPhoto } from '../device/photoPicker' */
/** @import { LocationInput, ProfileInput } from '../rules/schemas/profile' */
/** @import { OwnProfile, Photo } from '../rules/schemas/replies' */

/**
 * @typedef {object} DraftPhoto
 * @property {string} key
 * @property {Photo} [uploaded]
 * @property {PickedPhoto} [picked] Until it is uploaded.
 * @property {number} [progress] From 0 to 1.
 * @property {boolean} [hasFailed]
 */

/**
 * @typedef {object} Draft
 * @property {string} displayName
 * @property {{day: string, month: string, year: string}} birthDate
 * @property {OwnProfile['intent'] | undefined} intent
 * @property {OwnProfile['aceIdentities']} aceIdentities
 * @property {string} aceOther
 * @property {OwnProfile['romanticIdentities']} romanticIdentities
 * @property {OwnProfile['sexAttitudes']} sexAttitudes
 * @property {string} bio
 * @property {boolean} incognito
 * @property {DraftPhoto[]} photoIds
 * @property {{city: string | null, input?: LocationInput} | null} location No `input` if it is the saved one.
 */

/** @type {Draft} */
export const EMPTY_DRAFT = {
  displayName: '',
  birthDate: { day: '', month: '', year: '' },
  intent: undefined,
  ...byGroup(() => []),
  aceOther: '',
  bio: '',
  incognito: false,
  photoIds: [],
  location: null,
};

/**
 * @param {OwnProfile} profile
 * @returns {Draft}
 */
export function draftFrom({ birthDate, aceOther, photos, location, ...same }) {
  const [year, month, day] = birthDate.split('-');
  return {
    ...same,
    birthDate: { day, month, year },
    aceOther: aceOther ?? '',
    photoIds: photos.map((uploaded) => ({ key: uploaded.id, uploaded })),
    location: { city: location.city },
  };
}

/**
 * @param {Draft} draft
 * @returns {Partial<ProfileInput>}
 */
export function toInput({ birthDate, aceOther, photoIds, location, ...same }) {
  const [year, month, day] = [birthDate.year, birthDate.month, birthDate.day].map(plainDigits);
  return {
    ...same,
    birthDate: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    // Words that the form no longer shows must not be published.
    aceOther: (same.aceIdentities.includes('other') && aceOther.trim()) || null,
    photoIds: photoIds.flatMap(({ uploaded }) => uploaded?.id ?? []),
    location: location?.input,
  };
}

/**
 * Only what differs, so that saving cannot undo a change made on another device.
 * @param {Draft} draft
 * @param {Draft} initial
 * @returns {Partial<ProfileInput>}
 */
export function changesIn(draft, initial) {
  const before = /** @type {Record<string, unknown>} */ (toInput(initial));
  return Object.fromEntries(
    Object.entries(toInput(draft)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
    ),
  );
}
