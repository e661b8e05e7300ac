import { MACHINE_STATES } from '@pomona/protocol';
import { useDeferredValue, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { SearchField } from '@/components/SearchField';
import { Segmented } from '@/components/Segmented';
import { MACHINE_LOOKS } from '@/fleet/looks';
import type { FleetFilter } from '@/fleet/overview';
import { useOverview } from '@/fleet/queries';
import { useSteadyOrder } from '@/fleet/useSteadyOrder';
import { countOf } from '@/lib/format';
import { refresh } from '@/services/refresh';
import { FleetActions } from './FleetActions';
import { MachineRow } from './MachineRow';
import { OfflineBanner } from './OfflineBanner';
import { PairingGuide } from './PairingGuide';

/** A fleet of this size no longer fits a screen. */
const SEARCH_FROM = 8;

const FILTERS: { value: FleetFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...MACHINE_STATES.map((state) => ({ value: state, label: MACHINE_LOOKS[state].label })),
];

export function FleetScreen() {
  const [filter, setFilter] = useState<FleetFilter>('all');
  const [search, setSearch] = useState('');
  // The control answers the tap at once, and the rows follow.
  const shown = { filter: useDeferredValue(filter), search: useDeferredValue(search).trim() };
  const { data, error, refetch } = useOverview(shown.filter, shown.search);
  const { order, touchProps } = useSteadyOrder(data?.ids, `${shown.filter} ${shown.search}`);
  const counts = data?.counts;

  function showAll() {
    setFilter('all');
    setSearch('');
  }

  if (counts?.all === 0) return <PairingGuide title="Pair your first Mac" />;
  return (
    <ListScreen
      title="Fleet"
      subtitle={counts && `${counts.online} of ${countOf(counts.all, 'Mac')} online`}
      accessory={<FleetActions loaded={!!counts} />}
      onRefresh={refresh}
      header={
        counts && (
          <>
            <OfflineBanner />
            <Segmented
              label="Show Macs by state"
              options={FILTERS.map((option) => ({ ...option, count: counts[option.value] }))}
              value={filter}
              onChange={setFilter}
            />
            {(counts.all >= SEARCH_FROM || search !== '') && (
              <SearchField placeholder="Search Macs" value={search} onChangeText={setSearch} />
            )}
          </>
        )
      }
      data={order}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <MachineRow id={item} />}
      // Anchored to a row, the list would scroll after a Mac that moves to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      empty={
        counts ? (
          <NoMatch {...shown} onShowAll={showAll} />
        ) : (
          <QueryFallback query={{ error, refetch }} subject="fleet" />
        )
      }
      footer={counts && <NotificationOffer />}
      {...touchProps}
    />
  );
}

function NoMatch(props: { filter: FleetFilter; search: string; onShowAll: () => void }) {
  const { filter, search, onShowAll } = props;
  const action = { label: 'Show all Macs', onPress: onShowAll };
  const kind = filter === 'all' ? 'Mac' : `${filter} Mac`;
  return search ? (
    <EmptyState
      icon="search"
      title="Nothing found"
      message={`No ${kind} has “${search}” in its name or model.`}
      action={action}
    />
  ) : (
    <EmptyState
      icon="desktop-outline"
      title={`No Mac is ${filter}`}
      message="One shows up here the moment that changes."
      action={action}
    />
  );
}
