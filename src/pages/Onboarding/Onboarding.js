import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { keepPlace, useStackOptions } from '../../components/navigation/navigationOptions';
import { useCreateProfileMutation } from '../../utils/api/profile';
import { readStored, removeStored, writeStored } from '../../utils/device/storage';
import { EMPTY_DRAFT, toInput } from '../../utils/forms/profileDraft';
import { useProfileForm } from '../../utils/forms/useProfileForm';
import { noteProfileCreated } from '../../utils/session/tokens';
import { selectUserId } from '../../utils/state/account';
import { useAppDispatch, useAppSelector } from '../../utils/state/hooks';
import { onboardingKey } from '../../utils/state/storageKeys';
import { Step } from './Step';

/** @import { Draft } from '../../utils/forms/profileDraft' */

/** @type {ReturnType<typeof createStackNavigator<import('./Step').StepRoutes>>} */
const Stack = createStackNavigator();

/**
 * Each step is a route, so every kind of Back returns to the one before.
 * @param {{userId: string, initial: Draft}} props
 */
function Steps({ userId, initial }) {
  const dispatch = useAppDispatch();
  const form = useProfileForm(initial);
  const [createProfile] = useCreateProfileMutation();
  const { draft } = form;

  // Kept on the device, since a phone may close the app while its camera is open.
  useEffect(() => {
    writeStored(onboardingKey(userId), {
      ...draft,
      photoIds: draft.photoIds.filter(({ uploaded }) => uploaded),
    });
  }, [userId, draft]);

  async function finish() {
    await createProfile(toInput(draft)).unwrap();
    await dispatch(noteProfileCreated(userId));
    await removeStored([onboardingKey(userId)]);
  }

  return (
    <Stack.Navigator {...keepPlace} screenOptions={{ ...useStackOptions(), title: 'Join' }}>
      <Stack.Screen
        name="Step"
        initialParams={{ number: '1' }}
        getId={({ params }) => params?.number}
      >
        {(props) => <Step {...props} form={form} onFinish={finish} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

export function Onboarding() {
  const userId = useAppSelector(selectUserId);
  const [initial, setInitial] = useState(/** @type {Draft | null} */ (null));

  useEffect(() => {
    if (userId)
      readStored(onboardingKey(userId)).then((stored) => setInitial({ ...EMPTY_DRAFT, ...stored }));
  }, [userId]);

  return userId && initial ? <Steps userId={userId} initial={initial} /> : null;
}
