import { useEffect, useState } from 'react';
import { BirthDateField, NameField } from '../../components/forms/BasicFields';
import { IdentityField, IntentField } from '../../components/forms/ChoiceFields';
import { LocationField } from '../../components/forms/LocationField';
import { PhotosField } from '../../components/forms/PhotosField';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useOnline } from '../../components/ui/contexts';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useUpdateProfileMutation } from '../../utils/api/profile';
import { changesIn, draftFrom } from '../../utils/forms/profileDraft';
import { useProfileForm } from '../../utils/forms/useProfileForm';
import { GROUP_NAMES } from '../../utils/rules/identities';
import { LIMITS } from '../../utils/rules/limits';
import { textLength } from '../../utils/rules/text';
import { asFailure } from '../../utils/session/http';
import { useLeaveGuard } from './useLeaveGuard';

/** @param {{profile: import('../../utils/rules/schemas/replies').OwnProfile, header: import('react').ReactNode, onSaved: () => void}} props */
export function EditForm({ profile, header, onSaved }) {
  const isOnline = useOnline();
  const [initial] = useState(() => draftFrom(profile));
  const form = useProfileForm(initial);
  const [updateProfile, { isLoading, isSuccess, error }] = useUpdateProfileMutation();
  const changes = changesIn(form.draft, initial);
  const isChanged = Object.keys(changes).length > 0 || form.isUploading;
  const leaving = useLeaveGuard(isChanged && !isSuccess);

  // In an effect, so that the guard has let go first.
  useEffect(() => {
    if (isSuccess) onSaved();
  }, [isSuccess, onSaved]);

  function whyNotSaved() {
    if (form.isUploading)
      return form.draft.photoIds.some(({ hasFailed }) => hasFailed)
        ? 'Retry or remove the photo that failed.'
        : undefined;
    return form.isValid()
      ? asFailure(error)?.message
      : 'Something above needs correcting before you can save.';
  }

  const { bio } = form.draft;
  return (
    <Screen
      scrolls
      header={header}
      footer={
        <>
          <Problem message={whyNotSaved()} />
          <Button
            title="Save"
            isBusy={isLoading}
            disabled={!isOnline || !isChanged || !form.isValid()}
            onPress={() => updateProfile(changes).unwrap().catch(form.showRefusals)}
          />
        </>
      }
    >
      <PhotosField form={form} keepsOne />
      <NameField form={form} />
      <TextField
        multiline
        label="Bio"
        hint={`${textLength(bio)} of ${LIMITS.bio.max} characters`}
        value={bio}
        onChangeText={(text) => form.set('bio', text)}
        error={form.errorOf('bio')}
      />
      <BirthDateField form={form} />
      <LocationField form={form} />
      <IntentField form={form} />
      {GROUP_NAMES.map((group) => (
        <IdentityField key={group} form={form} group={group} />
      ))}
      <ConfirmSheet
        {...leaving}
        title="Discard your changes?"
        body="They have not been saved."
        action="Discard"
        cancel="Keep editing"
      />
    </Screen>
  );
}
