// The draft goes once the profile exists, whichever device made it.
import { removeStored } from '../device/storage';
import { accountChanged } from '../state/account';
import { on } from '../state/listeners';
import { onboardingKey } from '../state/storageKeys';

on(
  accountChanged,
  (account) => () => account?.hasProfile && removeStored([onboardingKey(account.userId)]),
);
