import { StyleSheet, View } from 'react-native';
import { IdentityChips } from '../../components/member/IdentityChips';
import { Photo } from '../../components/member/Photo';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { nameAndAge } from '../../utils/format/profile';
import { ageOn } from '../../utils/rules/age';
import { INTENT_TERMS } from '../../utils/rules/terms';
import { radius, space } from '../../utils/theme/tokens';

/** @param {{profile: import('../../utils/rules/schemas/replies').OwnProfile}} props */
export function Summary({ profile }) {
  const { displayName, birthDate, intent, location, bio, photos } = profile;
  return (
    <View style={styles.summary}>
      <View style={styles.photos}>
        {photos.map(({ id, thumbUrl }, index) => (
          <View key={id} style={styles.cell}>
            <Photo path={thumbUrl} label={`Your photo ${index + 1}`} style={styles.photo} />
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Heading variant="title">
          {nameAndAge({ displayName, age: ageOn(birthDate, new Date()) })}
        </Heading>
        <Text variant="label" color="muted">
          {location.city ?? 'Device location'} · {INTENT_TERMS[intent].label}
        </Text>
      </View>
      <IdentityChips profile={profile} />
      {bio ? <Text numberOfLines={4}>{bio}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  photos: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  photo: { borderRadius: radius.card },
  words: { gap: 2, marginTop: space.xs },
});
