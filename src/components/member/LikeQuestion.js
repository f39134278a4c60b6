import { nameOf } from '../../utils/format/profile';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useOnline } from '../ui/contexts';

/**
 * Asked before a Like while incognito. Its props come from `useLike`.
 * @param {ReturnType<typeof import('../../utils/forms/useLike').useLike>['question']} props
 */
export function LikeQuestion({ profile, ...sheet }) {
  const name = profile ? nameOf(profile) : '';
  return (
    <ConfirmSheet
      {...sheet}
      title={`Let ${name} see you?`}
      body={`You are incognito. If you like ${name}, they can see your whole profile and that you liked them. You stay hidden from people you have not liked.`}
      action="Like and show me"
      cancel="Stay hidden"
      isDanger={false}
      disabled={!useOnline()}
    />
  );
}
