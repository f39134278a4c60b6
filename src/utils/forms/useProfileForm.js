import { useState } from 'react';
import { errorsOf } from '../rules/schemas/fields';
import { profileInput } from '../rules/schemas/profile';
import { asFailure } from '../session/http';
import { toInput } from './profileDraft';
import { useCitySearch } from './useCitySearch';
import { usePhotoUploads } from './usePhotoUploads';

/** @import { Draft } from './profileDraft' */

/** @typedef {keyof Draft} Field */

const schema = profileInput(() => new Date());

/**
 * The state behind onboarding and Edit Profile, checked by the rules that the server uses.
 * @param {Draft} initial
 */
export function useProfileForm(initial) {
  const [draft, setDraft] = useState(initial);
  const [touched, setTouched] = useState(/** @type {Partial<Record<Field, boolean>>} */ ({}));
  const [refusals, setRefusals] = useState(/** @type {Record<string, string | undefined>} */ ({}));

  const uploads = usePhotoUploads(
    draft.photoIds,
    (change) => setDraft((current) => ({ ...current, photoIds: change(current.photoIds) })),
    (problem) => setRefusals((current) => ({ ...current, photoIds: problem })),
  );
  const citySearch = useCitySearch();

  /** @type {Record<string, string | undefined>} */
  const errors = {
    ...errorsOf(schema, toInput(draft)),
    ...(draft.location && { location: undefined }),
  };
  const isUploading = draft.photoIds.some(({ uploaded }) => !uploaded);

  return {
    draft,
    uploads,
    citySearch,
    isUploading,

    /**
     * @template {Field} F
     * @param {F} field
     * @param {Draft[F]} value
     * @param {boolean} [isFinished] False while the member is partway through, to hold back its error.
     */
    set(field, value, isFinished = true) {
      setDraft((current) => ({ ...current, [field]: value }));
      setTouched((current) => ({ ...current, [field]: isFinished }));
      setRefusals((current) => ({ ...current, [field]: undefined }));
    },

    /** @param {Field} field */
    touch: (field) => setTouched((current) => ({ ...current, [field]: true })),

    /** @param {Field} field */
    errorOf: (field) => refusals[field] ?? (touched[field] ? errors[field] : undefined),

    /** @param {readonly Field[]} [fields] All of them by default. */
    isValid: (fields = /** @type {Field[]} */ (Object.keys(draft))) =>
      fields.every((field) => !errors[field] && !(field === 'photoIds' && isUploading)),

    /**
     * Shows the server's objections beside their fields.
     * @param {unknown} error
     */
    showRefusals: (error) => setRefusals(asFailure(error).fields ?? {}),
  };
}

/** @typedef {ReturnType<typeof useProfileForm>} ProfileForm */
