import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles, useTheme } from '../../utils/theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { ChevronLeft, ChevronRight } from '../ui/icons';
import { Photo } from './Photo';

/** @param {{photos: import('../../utils/rules/schemas/replies').Photo[], name: string}} props */
export function PhotoCarousel({ photos, name }) {
  const styles = useStyles();
  const animated = useTheme().motionMs > 0;
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);

  /** @param {number} step */
  const turn = (step) =>
    scroller.current?.scrollTo({
      x: ((shown + step + photos.length) % photos.length) * width,
      animated,
    });

  return (
    <View role="group" aria-label="Photos">
      <View
        style={styles.window}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {/* The list has usually loaded this already, so there is something to see at once. */}
        {shown === 0 && <Photo path={photos[0].thumbUrl} style={StyleSheet.absoluteFill} />}
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            width > 0 && setShown(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {photos.map(({ id, url }, index) => (
            <Photo
              key={id}
              path={url}
              label={`${name}, photo ${index + 1} of ${photos.length}`}
              style={[styles.slide, { width }]}
            />
          ))}
        </ScrollView>
      </View>
      {photos.length > 1 && (
        <View style={styles.controls}>
          <IconButton icon={ChevronLeft} label="Previous photo" onPress={() => turn(-1)} />
          {photos.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === shown && styles.currentDot]} />
          ))}
          <IconButton icon={ChevronRight} label="Next photo" onPress={() => turn(1)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  slide: { backgroundColor: 'transparent' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: -space.lg,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
  currentDot: { width: 20, backgroundColor: colors.primary },
}));
