import { StyleSheet, View } from 'react-native';
import { IdentityChips } from '../../components/member/IdentityChips';
import { Photo, thumbOf } from '../../components/member/Photo';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { TypedText } from '../../components/ui/TypedText';
import { dotted, nameAndAge } from '../../utils/format/profile';
import { inline } from '../../utils/format/typed';
import { ageOn } from '../../utils/rules/age';
import { INTENT_TERMS } from '../../utils/rules/terms';
import { radius, space } from '../../utils/theme/tokens';

/** @param {{profile: import('../../utils/rules/schemas/replies').OwnProfile}} props */
export function Summary({ profile }) {
  const { displayName, birthDate, pronouns, intent, location, photos, bio } = profile;
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <Photo {...thumbOf(profile)} label="Your photo 1" style={styles.first} />
        <View style={styles.words}>
          <Heading variant="title">
            {nameAndAge({ displayName, age: ageOn(birthDate, new Date()) })}
          </Heading>
          <Text variant="label" color="muted">
            {dotted([pronouns && inline(pronouns), INTENT_TERMS[intent]?.label])}
          </Text>
          <Text variant="label" color="muted">
            {location.city ?? 'Device location'}
          </Text>
        </View>
      </View>
      {photos.length > 1 && (
        <View style={styles.others}>
          {photos.slice(1).map(({ id, thumbUrl, placeholder }, index) => (
            <View key={id} style={styles.cell}>
              <Photo
                path={thumbUrl}
                placeholder={placeholder}
                label={`Your photo ${index + 2}`}
                style={styles.other}
              />
            </View>
          ))}
        </View>
      )}
      <IdentityChips profile={profile} />
      {bio ? <TypedText numberOfLines={4}>{bio}</TypedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  first: { width: 136, borderRadius: radius.card },
  words: { flexGrow: 1, flexBasis: 136, gap: 2 },
  others: { flexDirection: 'row', margin: -space.xs },
  cell: { width: '20%', padding: space.xs },
  other: { borderRadius: radius.input },
});
