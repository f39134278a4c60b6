import { Image } from 'expo-image';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../utils/device/photoCache';
import { themedStyles } from '../../utils/theme/useTheme';
import { PhotoTokenContext, useOnline } from '../ui/contexts';
import { Icon } from '../ui/Icon';
import { ImageOff, UserRound } from '../ui/icons';

/**
 * The props that show a member's first photo, small.
 * @param {{photos: import('../../utils/rules/schemas/replies').Photo[]}} profile
 */
export const thumbOf = ({ photos: [first] }) => ({
  path: first?.thumbUrl,
  placeholder: first?.placeholder,
});

/**
 * One of the server's photos. It is kept in memory only, so none outlives a sign-out.
 * @param {{path?: string, placeholder?: string | null, label?: string, style?: import('../ui/Touchable').TouchableProps['style']}} props
 *   Leave out `label` where the text beside it says who this is, and `path` for a member with no photo.
 */
export function Photo({ path, placeholder, label = '', style }) {
  const styles = useStyles();
  const { source, failed, onError } = usePhotoSource(
    path,
    useContext(PhotoTokenContext),
    useOnline(),
  );
  return (
    <View style={[styles.frame, style]}>
      {!path || (failed && !placeholder) ? (
        <Icon glyph={path ? ImageOff : UserRound} color="muted" />
      ) : (
        <Image
          source={source}
          placeholder={placeholder ? { thumbhash: placeholder } : undefined}
          placeholderContentFit="cover"
          recyclingKey={path}
          cachePolicy="memory"
          draggable={false}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sunken,
  },
}));
