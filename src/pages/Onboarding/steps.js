import { BirthDateField, NameField } from '../../components/forms/BasicFields';
import { IdentityField, IntentField } from '../../components/forms/ChoiceFields';
import { IncognitoSwitch } from '../../components/forms/IncognitoSwitch';
import { LocationField } from '../../components/forms/LocationField';
import { PhotosField } from '../../components/forms/PhotosField';

/** @import { Field, ProfileForm } from '../../utils/forms/useProfileForm' */

/** @type {{title: string, fields: Field[], render: (form: ProfileForm) => import('react').ReactNode}[]} */
export const STEPS = [
  {
    title: 'First, the basics',
    fields: ['displayName', 'birthDate'],
    render: (form) => (
      <>
        <NameField form={form} />
        <BirthDateField form={form} />
      </>
    ),
  },
  {
    title: 'What brings you here?',
    fields: ['intent'],
    render: (form) => <IntentField form={form} />,
  },
  {
    title: 'Where are you on the spectrum?',
    fields: ['aceIdentities', 'aceOther'],
    render: (form) => <IdentityField form={form} group="aceIdentities" />,
  },
  {
    title: 'Share more, if you like',
    fields: ['romanticIdentities', 'sexAttitudes'],
    render: (form) => (
      <>
        <IdentityField form={form} group="romanticIdentities" />
        <IdentityField form={form} group="sexAttitudes" />
      </>
    ),
  },
  {
    title: 'Last, how you appear',
    fields: ['photoIds', 'location'],
    render: (form) => (
      <>
        <IncognitoSwitch
          isOn={form.draft.incognito}
          onChange={(isOn) => form.set('incognito', isOn)}
        />
        <PhotosField form={form} />
        <LocationField form={form} />
      </>
    ),
  },
];
