import { memo, useRef, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { distanceAndIntent, nameAndAge } from '../../utils/format/profile';
import { MOTION_MS, radius, space } from '../../utils/theme/tokens';
import { themedStyles, useTheme } from '../../utils/theme/useTheme';
import { Line } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { noteUncovered } from '../ui/useTapGuard';
import { DecisionButtons } from './DecisionButtons';
import { IdentityChips } from './IdentityChips';
import { Photo, thumbOf } from './Photo';

/** @import { PublicProfile } from '../../utils/rules/schemas/replies' */

/** @typedef {(profile: PublicProfile) => void} Handler */

/** @param {{profile: PublicProfile, index?: number, mine?: import('../../utils/format/profile').Identities, onOpen: Handler, onLike: Handler, onPass: Handler}} props */
function Card({ profile, index, mine, onOpen, onLike, onPass }) {
  const styles = useStyles();
  const { motionMs } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  const isLeaving = useRef(false);

  /**
   * The card holds its place while it fades, so a double tap cannot land on the next member.
   * @param {Handler} decide
   */
  function leave(decide) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    Animated.timing(opacity, {
      toValue: 0,
      duration: motionMs,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    setTimeout(() => {
      noteUncovered();
      decide(profile);
      // The list reuses this card for someone else.
      requestAnimationFrame(() => {
        opacity.setValue(1);
        isLeaving.current = false;
      });
    }, MOTION_MS);
  }

  const summary = distanceAndIntent(profile);
  return (
    <Animated.View
      role="article"
      aria-label={nameAndAge(profile)}
      style={[styles.card, { opacity }]}
    >
      <Touchable label={`${nameAndAge(profile)}. ${summary}`} onPress={() => onOpen(profile)}>
        <Photo {...thumbOf(profile)} />
        <View style={styles.words}>
          <Line variant="title">{nameAndAge(profile)}</Line>
          <Line variant="label" color="muted">
            {summary}
          </Line>
        </View>
      </Touchable>
      <View style={styles.rest}>
        <IdentityChips profile={profile} mine={mine} />
        <DecisionButtons
          key={profile.id}
          place={index}
          profile={profile}
          onLike={() => leave(onLike)}
          onPass={() => leave(onPass)}
        />
      </View>
    </Animated.View>
  );
}

export const ProfileCard = memo(Card);

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  words: { gap: 2, padding: space.lg, paddingBottom: space.md },
  rest: { gap: space.lg, padding: space.lg, paddingTop: 0 },
}));
