import { useState } from 'react';
import { INCOGNITO_WARNING, IncognitoSwitch } from '../../components/forms/IncognitoSwitch';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useOnline } from '../../components/ui/contexts';
import { useUpdateProfileMutation } from '../../utils/api/profile';
import { reportFailure } from '../../utils/session/http';
import { useAppDispatch } from '../../utils/state/hooks';

/**
 * The switch moves only once the server agrees: showing it on too soon would be a false promise.
 * @param {{isOn: boolean}} props
 */
export function IncognitoControl({ isOn }) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();
  const [isAsking, setIsAsking] = useState(false);

  /** @param {boolean} incognito */
  const save = (incognito) => updateProfile({ incognito }).unwrap();
  const turnOff = () =>
    save(false).catch((error) => dispatch(reportFailure('Incognito is still on.', error)));

  return (
    <>
      <IncognitoSwitch
        isOn={isOn}
        disabled={!isOnline || isLoading}
        onChange={(wanted) => (wanted ? setIsAsking(true) : turnOff())}
      />
      <ConfirmSheet
        isOpen={isAsking}
        isDanger={false}
        title="Turn on incognito?"
        body={`${INCOGNITO_WARNING} Your matches can still see you.`}
        action="Turn on"
        disabled={!isOnline}
        perform={() => save(true)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
