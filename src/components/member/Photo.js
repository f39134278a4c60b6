import { Image } from 'expo-image';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { noteFirstScreen } from '../../utils/device/firstScreen';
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
 * @param {{path?: string, placeholder?: string | null, label?: string, isWhole?: boolean, isOverAnother?: boolean, style?: import('../ui/Touchable').TouchableProps['style']}} props
 *   Leave out `label` where the text beside it says who this is, and `path` for a member with no photo.
 *   It is cropped to a square, unless `isWhole`.
 */
export function Photo({ path, placeholder, label, isWhole, isOverAnother, style }) {
  const styles = useStyles();
  const { source, failed, onLoad, onError } = usePhotoSource(
    path,
    useContext(PhotoTokenContext),
    useOnline(),
  );
  const fit = isWhole ? 'contain' : 'cover';
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, !isWhole && styles.square, isOverAnother && styles.clear, style]}
    >
      {!path || (failed && !placeholder && !isOverAnother) ? (
        <Icon glyph={path ? ImageOff : UserRound} color="muted" />
      ) : (
        <Image
          source={source}
          placeholder={placeholder ? { thumbhash: placeholder } : undefined}
          contentFit={fit}
          placeholderContentFit={fit}
          recyclingKey={path}
          cachePolicy="memory"
          draggable={false}
          accessible={false}
          accessibilityLabel=""
          onLoad={() => {
            onLoad?.();
            noteFirstScreen();
          }}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { aspectRatio: 1, backgroundColor: colors.sunken },
  clear: { backgroundColor: 'transparent' },
}));
