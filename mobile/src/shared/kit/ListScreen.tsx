import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import type { Pages } from '@core/api/reads';
import { AboveKeyboard } from '@core/device/keyboard';

import { Divider, Stack } from './Layout';
import { ListCell } from './ListCell';
import { ScreenFrame, ScreenTitle, type TitleProps } from './Screen';
import { useStyles } from './Screen.styles';
import { Bones, Failed, Spinner } from './States';

/** Rows kept out of sight for reuse. Each is drawn again whenever the list changes. */
const SPARE_ROWS = 3;

type ListParts<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
>;

interface Props<Item> extends TitleProps, ListParts<Item> {
  /** From `usePages`, or just `{ items }` for a list that is on the device. */
  list: Pick<Pages<Item>, 'items'> & Partial<Pages<Item>>;
  /** Under the title, scrolling with it: a search field, filters, a button. */
  header?: ReactNode;
  empty: ReactNode;
}

/** A screen of full-width rows, with paging, pull to refresh, and its loading and failed states. */
export function ListScreen<Item>({
  title,
  lead,
  actions,
  list,
  header,
  empty,
  renderItem,
  ...rows
}: Props<Item>) {
  const styles = useStyles();
  const [pulling, setPulling] = useState(false);
  const { items, error, hasNextPage, isFetching, refetch, fetchNextPage } = list;

  // Rows that are about to be replaced stay as they were drawn, so a search draws its rows once.
  const [drawRow, setDrawRow] = useState(() => renderItem);
  if (!list.previous && drawRow !== renderItem) setDrawRow(() => renderItem);

  function pull() {
    setPulling(true);
    void refetch?.().finally(() => setPulling(false));
  }

  function end() {
    if (!items) return error ? <Failed fault={error} retry={() => refetch?.()} /> : <Bones />;
    if (!hasNextPage) return items.length === 0 && empty;
    return error && !isFetching ? (
      <Failed fault={error} retry={() => fetchNextPage?.()} />
    ) : (
      <Spinner />
    );
  }

  return (
    <ScreenFrame>
      <AboveKeyboard>
        <FlashList
          {...rows}
          data={items}
          renderItem={drawRow}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={pulling}
          onRefresh={refetch && pull}
          onEndReachedThreshold={1.5}
          onEndReached={() => hasNextPage && void fetchNextPage?.()}
          maxItemsInRecyclePool={SPARE_ROWS}
          CellRendererComponent={ListCell}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <Stack inset style={styles.listTop}>
              <ScreenTitle {...{ title, lead, actions }} />
              {header}
            </Stack>
          }
          ListFooterComponent={
            <Stack inset style={styles.listEnd}>
              {end()}
            </Stack>
          }
        />
      </AboveKeyboard>
    </ScreenFrame>
  );
}
