import type { FeedEntry } from '@intro-network/contracts/feed';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { ListCell } from '@shared/kit/ListCell';
import { ScreenFrame } from '@shared/kit/Screen';
import { Failed } from '@shared/kit/States';

import { useStyles } from '../components/Feed.styles';
import { FeedFoot } from '../components/FeedFoot';
import { FeedHeading } from '../components/FeedHeading';
import { CaughtUpLine, DayHeading, JustMuted } from '../components/FeedMarkers';
import { HomeTop } from '../components/HomeTop';
import { MoreSheet } from '../components/MoreSheet';
import { NewUpdatesButton } from '../components/NewUpdatesButton';
import { SignalUpdateRow } from '../components/SignalUpdateRow';
import { useConnectionUpdates } from '../hooks/useConnectionUpdates';
import { useFeedScroll } from '../hooks/useFeedScroll';
import type { HomeRow } from '../services/rows';

/** Entries are tall, so the usual distance would draw barely one ahead. */
const DRAW_AHEAD = 900;

const keyOf = ({ key }: HomeRow) => key;
const typeOf = ({ type }: HomeRow) => type;

/** What stands above the feed is a row too, so that the list holds its place when that grows. */
export function HomeScreen() {
  const styles = useStyles();
  const feed = useConnectionUpdates();
  const scroll = useFeedScroll(feed);
  const [moreFor, setMoreFor] = useState<FeedEntry>();

  function drawRow({ item: row }: { item: HomeRow }) {
    switch (row.type) {
      case 'top':
        return <HomeTop />;
      case 'heading':
        return (
          <FeedHeading
            kind={feed.visit.marks.kind}
            onFilter={kind => feed.open(kind)}
            onJump={scroll.jumpToLine}
          />
        );
      case 'line':
        return <CaughtUpLine />;
      case 'day':
        return <DayHeading at={row.at} />;
      case 'entry':
        return <SignalUpdateRow entry={row.entry} onMore={setMoreFor} />;
      case 'muted':
        return <JustMuted member={row.entry.author} />;
      case 'foot':
        return <FeedFoot feed={feed} />;
    }
  }

  return (
    <ScreenFrame>
      <FlashList
        {...scroll.listProps}
        testID="home-list"
        tabIndex={0}
        data={feed.rows}
        renderItem={drawRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_AHEAD}
      />
      {scroll.stuckAtStart && (
        <View style={[styles.floating, styles.above]}>
          <Failed fault={feed.paging.error} retry={() => feed.paging.fetchPreviousPage()} />
        </View>
      )}
      <NewUpdatesButton waiting={feed.waiting} onPress={scroll.showNew} />
      {moreFor && (
        <MoreSheet entry={moreFor} onMute={feed.muteFrom} onClose={() => setMoreFor(undefined)} />
      )}
    </ScreenFrame>
  );
}
