import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '../../utils/device/ListCell';
import { usePullToRefresh } from '../../utils/device/usePullToRefresh';
import { space } from '../../utils/theme/tokens';
import { Banner } from './Banner';
import { Button } from './Button';
import { CircleAlert } from './icons';
import { Spinner } from './Spinner';
import { Pending, StateView } from './StateView';

// With fewer left than this, a list that is being emptied from the top loads its next page.
const RUNNING_LOW = 5;
// Otherwise a card that Undo puts back at the top would land out of sight.
const NO_ANCHOR = { disabled: true };

/** @param {{id: string}} item */
const idOf = ({ id }) => id;

/**
 * A list with its loading, empty and error states, paging, and pull to refresh.
 * @template {{id: string}} Item
 * @param {object} props
 * @param {Item[] | undefined} props.items
 * @param {import('../../utils/api/queryHooks').Paging} props.paging
 * @param {import('@shopify/flash-list').ListRenderItem<Item>} props.renderItem
 * @param {import('./StateView').StateProps} props.empty
 * @param {unknown} [props.edition] When this changes, the list returns to its top.
 */
export function PagedList({ items, paging, renderItem, empty, edition }) {
  const { failure, retry, hasMore, isFetching, loadMore, refresh } = paging;
  const list = useRef(
    /** @type {import('@shopify/flash-list').FlashListRef<Item> | null} */ (null),
  );
  useScrollToTop(/** @type {any} */ (list));
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [edition]);

  const [isRefreshing, setIsRefreshing] = useState(false);
  const { listProps, showSpinner } = usePullToRefresh(() => {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  }, isRefreshing);

  const isRunningLow = items !== undefined && items.length < RUNNING_LOW;
  const topUp = useEffectEvent(loadMore);
  useEffect(() => {
    if (isRunningLow && !isFetching) topUp();
  }, [isRunningLow, isFetching]);

  if (!items || (items.length === 0 && (hasMore || failure)))
    return <Pending failure={failure} retry={retry} />;
  if (items.length === 0) return <StateView {...empty} />;

  return (
    <>
      {failure && failure.status !== 'offline' && (
        <Banner icon={CircleAlert} text={failure.message} />
      )}
      {showSpinner && (
        <View style={styles.edge}>
          <Spinner />
        </View>
      )}
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={idOf}
        CellRendererComponent={ListCell}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListFooterComponent={
          <View style={styles.edge}>
            {failure ? (
              <Button kind="plain" title="Try again" onPress={retry} />
            ) : (
              hasMore && <Spinner />
            )}
          </View>
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ edge: { padding: space.md } });
