import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Photo } from '../member/Photo';
import { useOnline } from '../ui/contexts';
import { Icon } from '../ui/Icon';
import { RotateCw, X } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** @param {{photo: import('../../utils/forms/profileDraft').DraftPhoto, number: number, onRetry: () => void, onRemove?: () => void}} props */
export function PhotoTile({
  photo: { uploaded, picked, progress = 0, hasFailed },
  number,
  onRetry,
  onRemove,
}) {
  const styles = useStyles();
  const isOnline = useOnline();
  const percent = Math.round(progress * 100);

  return (
    <View style={styles.tile}>
      {uploaded ? (
        <Photo path={uploaded.thumbUrl} label={`Photo ${number}`} />
      ) : (
        <Image
          source={picked?.previewUri}
          cachePolicy="none"
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, styles.faded]}
        />
      )}
      {hasFailed && (
        <Touchable
          label={`Retry photo ${number}`}
          disabled={!isOnline}
          onPress={onRetry}
          style={styles.retry}
        >
          <View style={styles.retryBadge}>
            <Icon glyph={RotateCw} color="bg" size={14} />
            <Text variant="caption" color="bg" maxScale={1.3}>
              Retry
            </Text>
          </View>
        </Touchable>
      )}
      {!uploaded && !hasFailed && (
        <View
          role="progressbar"
          aria-label={`Uploading photo ${number}`}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
      {onRemove && (
        <Touchable label={`Remove photo ${number}`} onPress={onRemove} style={styles.remove}>
          <View style={styles.removeBadge}>
            <Icon glyph={X} size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    borderRadius: radius.input,
    backgroundColor: colors.sunken,
  },
  faded: { opacity: 0.4 },
  track: {
    height: 6,
    overflow: 'hidden',
    margin: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  progress: { height: '100%', backgroundColor: colors.primary },
  retry: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: space.sm },
  retryBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeBadge: {
    padding: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
