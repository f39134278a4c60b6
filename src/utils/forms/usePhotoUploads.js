import { nanoid } from '@reduxjs/toolkit';
import { uploadPhoto } from '../api/profile';
import { pickPhotos } from '../device/photoPicker';
import { LIMITS, UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '../rules/limits';
import { asFailure } from '../session/http';
import { useAppDispatch } from '../state/hooks';

/** @import { PhotoOrigin, PickedPhoto } from '../device/photoPicker' */
/** @import { DraftPhoto } from './profileDraft' */

/**
 * Photos upload as soon as they are picked.
 * @param {DraftPhoto[]} photos
 * @param {(change: (photos: DraftPhoto[]) => DraftPhoto[]) => void} update
 * @param {(problem: string | undefined) => void} setProblem
 */
export function usePhotoUploads(photos, update, setProblem) {
  const dispatch = useAppDispatch();

  /** @param {string} key */
  const drop = (key) => update((all) => all.filter((photo) => photo.key !== key));

  /**
   * @param {string} key
   * @param {PickedPhoto} picked
   */
  async function upload(key, picked) {
    /** @param {Omit<DraftPhoto, 'key'>} state */
    const become = (state) =>
      update((all) =>
        all.map((photo) => (photo.key === key && !photo.uploaded ? { key, ...state } : photo)),
      );
    let isSettled = false;
    try {
      become({ picked, progress: 0 });
      become({
        uploaded: await dispatch(
          uploadPhoto(picked, (progress) => isSettled || become({ picked, progress })),
        ),
      });
    } catch (error) {
      const { status, message } = asFailure(error);
      // Trying the same file again cannot help if the file is the cause.
      if (status === 413 || status === 422) drop(key);
      else become({ picked, hasFailed: true });
      setProblem(message);
    } finally {
      isSettled = true;
    }
  }

  return {
    /** @param {PhotoOrigin} origin */
    async add(origin) {
      const room = LIMITS.photos.max - photos.length;
      const { picked, problem } = await pickPhotos(origin, room);
      const fitting = picked.filter(({ bytes }) => bytes <= UPLOAD_BYTES);
      setProblem(problem);
      if (fitting.length > room)
        setProblem(`A profile holds ${LIMITS.photos.max} photos, so the rest were left out.`);
      if (fitting.length < picked.length) setProblem(UPLOAD_TOO_LARGE);

      for (const file of fitting.slice(0, room)) {
        const key = nanoid();
        update((all) => [...all, { key }]);
        upload(key, file);
      }
    },

    /** @param {DraftPhoto} photo */
    retry({ key, picked }) {
      setProblem(undefined);
      if (picked) upload(key, picked);
    },

    /** @param {DraftPhoto} photo */
    remove({ key }) {
      setProblem(undefined);
      drop(key);
    },
  };
}
