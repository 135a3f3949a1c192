import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import type { Pages } from '@core/api/reads';
import { AboveKeyboard } from '@core/device/keyboard';

import { Divider, Stack } from './Layout';
import { ListCell } from './ListCell';
import { ScreenFrame, ScreenTitle, type TitleProps } from './Screen';
import { useStyles } from './Screen.styles';
import { Bones, Failed, Spinner } from './States';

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
  ...rows
}: Props<Item>) {
  const styles = useStyles();
  const [pulling, setPulling] = useState(false);
  const { items, error, hasNextPage, isFetching, refetch, fetchNextPage } = list;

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
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={pulling}
          onRefresh={refetch && pull}
          onEndReachedThreshold={1.5}
          onEndReached={() => hasNextPage && void fetchNextPage?.()}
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
