import { nameOf } from '../../utils/format/profile';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useOnline } from '../ui/contexts';
import { Heart } from '../ui/icons';

/** @param {{profile: import('../../utils/rules/schemas/replies').PublicProfile, place?: number, onLike: () => void, onPass: () => void}} props */
export function DecisionButtons({ profile, place, onLike, onPass }) {
  const isOnline = useOnline();
  const name = nameOf(profile);
  const like =
    { liked: 'Liked', likesMe: 'Like back' }[/** @type {string} */ (profile.relation)] ?? 'Like';
  return (
    <ButtonRow>
      <Button
        kind="outlined"
        title="Not for me"
        label={`Not for me: ${name}`}
        disabled={!isOnline}
        place={place}
        onPress={onPass}
      />
      <Button
        icon={Heart}
        title={like}
        label={`${like}: ${name}`}
        disabled={!isOnline || profile.relation === 'liked'}
        place={place}
        onPress={onLike}
      />
    </ButtonRow>
  );
}
