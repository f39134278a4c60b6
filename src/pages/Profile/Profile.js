import { useState } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOnline } from '../../components/contexts';
import { Header } from '../../components/Header';
import { Eye, LogOut, Pencil, Settings } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Pending } from '../../components/StateView';
import { signOut } from '../../utils/api/auth';
import { useMeQuery } from '../../utils/api/profile';
import { useRecovery } from '../../utils/api/queryHooks';
import { selectOutbox } from '../../utils/chat/outbox';
import { useAppDispatch, useAppSelector } from '../../utils/state/hooks';
import { IncognitoControl } from './IncognitoControl';
import { Summary } from './Summary';

/** @param {{navigation: import('../../utils/navigation/routes').Navigation}} props */
export function Profile({ navigation }) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const query = useMeQuery();
  const recovery = useRecovery(query);
  const profile = query.data?.profile;
  const hasUnsent = useAppSelector((state) => selectOutbox(state).length > 0);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Screen scrolls header={<Header title="Profile" />}>
      {profile ? (
        <>
          <Summary profile={profile} />
          <ButtonRow>
            <Button
              kind="outlined"
              icon={Eye}
              title="Preview"
              onPress={() => navigation.navigate('Preview')}
            />
            <Button
              icon={Pencil}
              title="Edit"
              disabled={!isOnline}
              onPress={() => navigation.navigate('EditProfile')}
            />
          </ButtonRow>
          <IncognitoControl isOn={profile.incognito} />
        </>
      ) : (
        <Pending {...recovery} />
      )}
      <RowGroup>
        <Row icon={Settings} title="Settings" onPress={() => navigation.navigate('Settings')} />
        <Row
          icon={LogOut}
          title="Sign out"
          onPress={() => (hasUnsent ? setIsAsking(true) : dispatch(signOut()))}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isAsking}
        title="Sign out?"
        body="Messages that have not been sent yet will be deleted."
        action="Sign out"
        onClose={() => setIsAsking(false)}
        onDone={() => dispatch(signOut())}
      />
    </Screen>
  );
}
