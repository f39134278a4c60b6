import { StyleSheet, View } from 'react-native';
import { distanceAndIntent, identitiesOf, nameAndAge, nameOf } from '../../utils/format/profile';
import { GROUPS, GROUP_NAMES } from '../../utils/rules/identities';
import { space } from '../../utils/theme/tokens';
import { Chip } from '../ui/Chip';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { PhotoCarousel } from './PhotoCarousel';

/**
 * A whole profile, for Profile Detail and Preview alike.
 * @param {{profile: import('../../utils/rules/schemas/replies').PublicProfile}} props
 */
export function ProfileView({ profile }) {
  const identities = identitiesOf(profile);
  return (
    <>
      <PhotoCarousel photos={profile.photos} name={nameOf(profile)} />
      <View style={styles.tight}>
        <Heading variant="title">{nameAndAge(profile)}</Heading>
        <Text variant="label" color="muted">
          {distanceAndIntent(profile)}
        </Text>
        {profile.bio ? (
          <Text selectable style={styles.bio}>
            {profile.bio}
          </Text>
        ) : null}
      </View>
      {GROUP_NAMES.filter((group) => profile[group].length > 0).map((group) => (
        <View key={group} style={styles.section}>
          <Heading>{GROUPS[group].title}</Heading>
          {identities
            .filter((identity) => identity.group === group)
            .map(({ key, label, meaning }) => (
              <View key={key} style={styles.tight}>
                <Chip label={label} />
                <Text variant="label" color="muted" style={styles.meaning}>
                  {meaning}
                </Text>
              </View>
            ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.xs },
  section: { gap: space.md },
  bio: { marginTop: space.md },
  meaning: { fontWeight: '400' },
});
