import { Image } from 'expo-image';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../utils/device/photoCache';
import { themedStyles } from '../../utils/theme/useTheme';
import { PhotoTokenContext, useOnline } from '../ui/contexts';
import { Icon } from '../ui/Icon';
import { ImageOff } from '../ui/icons';

/**
 * One of the server's photos. It is kept in memory only, so none outlives a sign-out.
 * @param {{path: string, label?: string, style?: import('../ui/Touchable').TouchableProps['style']}} props
 *   Leave out `label` where the text beside it says who this is.
 */
export function Photo({ path, label = '', style }) {
  const styles = useStyles();
  const { source, failed, onError } = usePhotoSource(
    path,
    useContext(PhotoTokenContext),
    useOnline(),
  );
  return (
    <View style={[styles.frame, style]}>
      {failed ? (
        <Icon glyph={ImageOff} color="muted" />
      ) : (
        <Image
          source={source}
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
