import type { Timestamp } from '@pomona/protocol';
import dayjs from 'dayjs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenHeading } from '@/components/screen/ScreenFrame';
import { SectionLabel } from '@/components/SectionLabel';
import { useTicking } from '@/lib/clock';
import { formatDay } from '@/lib/time';
import type { PagedList } from '@/lib/usePagedList';
import { refresh } from '@/services/refresh';
import { loadMore, MorePages } from './MorePages';
import { QueryFallback } from './QueryFallback';

interface Props<T extends { id: string }> extends ScreenHeading {
  list: PagedList<T>;
  /** Leaves out records that no longer belong to the list. */
  filter?: (record: T) => boolean;
  timeOf: (record: T) => Timestamp;
  renderRecord: (record: T) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
}

/** A paged list, newest first, under a label for each day. */
export function TimelineScreen<T extends { id: string }>(props: Props<T>) {
  const { list, filter, timeOf, renderRecord, header, empty, ...heading } = props;
  const today = useTicking((now) => dayjs(now).startOf('day').valueOf());
  const [atTop, setAtTop] = useState(true);

  const records = (filter ? list.data?.filter(filter) : list.data) ?? [];
  const days = records.map((record) => formatDay(timeOf(record), today));
  const rows = records.map((record, index) => ({
    record,
    day: days[index] === days[index - 1] ? undefined : days[index],
  }));

  return (
    <ListScreen
      {...heading}
      onRefresh={refresh}
      header={
        <>
          {list.data && <OfflineBanner />}
          {header}
        </>
      }
      empty={list.data ? !list.hasNextPage && empty : <QueryFallback query={list} subject="list" />}
      data={rows}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item: { record, day } }) => (
        <>
          {day ? <SectionLabel title={day} /> : null}
          {renderRecord(record)}
        </>
      )}
      // At the top a new record comes into view. Further down, the rows being read stay put.
      maintainVisibleContentPosition={{ disabled: atTop }}
      onViewableItemsChanged={({ viewableItems }) => setAtTop(!viewableItems[0]?.index)}
      onEndReached={() => loadMore(list)}
      footer={list.hasNextPage && <MorePages list={list} />}
    />
  );
}
