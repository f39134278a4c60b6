import { useCallback, useState } from 'react';
import { ProfileCard } from '../../components/member/ProfileCard';
import { Header } from '../../components/navigation/Header';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { useOnline } from '../../components/ui/contexts';
import { IconButton } from '../../components/ui/IconButton';
import { EyeOff, RefreshCw, SearchX, SlidersHorizontal } from '../../components/ui/icons';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useDiscoverInfiniteQuery, useFiltersQuery } from '../../utils/api/discover';
import { useMeQuery } from '../../utils/api/profile';
import { usePaging, useRecovery, useUndecidedMembers } from '../../utils/api/queryHooks';
import { useMemberActions } from '../../utils/navigation/useMemberActions';
import { countActiveFilters } from '../../utils/rules/filters';
import { FiltersSheet } from './FiltersSheet';

export function Discover() {
  const isOnline = useOnline();
  const query = useDiscoverInfiniteQuery();
  const paging = usePaging(query);
  const members = useUndecidedMembers(query.data);
  const actions = useMemberActions();
  const isIncognito = useMeQuery().data?.profile?.incognito;

  const filters = useFiltersQuery();
  const filtersRecovery = useRecovery(filters);
  const activeFilters = filters.data ? countActiveFilters(filters.data) : 0;
  const [isFiltering, setIsFiltering] = useState(false);
  const openFilters = () => setIsFiltering(true);

  const renderItem = useCallback(
    /** @param {{item: import('../../utils/rules/schemas/replies').PublicProfile}} row */
    ({ item }) => <ProfileCard profile={item} {...actions} />,
    [actions],
  );

  return (
    <Screen
      header={
        <Header title="Discover">
          <IconButton
            icon={RefreshCw}
            label="Refresh"
            disabled={!isOnline}
            onPress={paging.refresh}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={activeFilters > 0 ? `Filters, ${activeFilters} on` : 'Filters'}
            onPress={openFilters}
          >
            <Badge count={activeFilters} isOnCorner />
          </IconButton>
        </Header>
      }
    >
      {isIncognito && (
        <Banner tone="ace" icon={EyeOff} text="Incognito: only people you like can see you." />
      )}
      <PagedList
        items={members}
        paging={paging}
        renderItem={renderItem}
        edition={query.data?.pages[0].requestedAt}
        empty={{
          icon: SearchX,
          title: 'No one matches your filters yet',
          body:
            activeFilters > 0
              ? 'Try a wider distance or age range, or fewer identities.'
              : 'You have seen everyone for now. Check back as more people join.',
          action: { title: 'Widen filters', onPress: openFilters },
        }}
      />
      <FiltersSheet
        saved={filters.data}
        recovery={filtersRecovery}
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
      />
    </Screen>
  );
}
