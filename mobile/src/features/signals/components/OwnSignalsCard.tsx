import { needsConfirming, SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useDrafts } from '@core/storage/drafts';
import { accountStore } from '@core/storage/keptStore';
import { Button } from '@shared/kit/Button';
import { Row, RowGroup, Stack } from '@shared/kit/Layout';
import { Mark, Notice } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { SignalList } from '@shared/signals/SignalList';
import { useFromClock } from '@shared/time/useFromClock';
import { SPACE } from '@theme/tokens';

import { EDITOR_DRAFT, useClashingSaves, useOwnSignals } from '../services/saving';
import { isEdited, type SignalDrafts } from '../services/signalDraft';
import { WORDS } from '../wording';
import { SignalUpkeep } from './SignalUpkeep';

const useFold = accountStore('signalsCard', { folded: false });

function useHasDraft() {
  return useDrafts(({ drafts }) => {
    const draft = drafts[EDITOR_DRAFT] as SignalDrafts | undefined;
    return draft !== undefined && SIGNAL_KINDS.some(kind => isEdited(draft[kind]));
  });
}

/**
 * My signals on Home and Profile. Its children are drawn at its end. Folding it brings the feed
 * nearer; it stays open while a signal is due its "Still true?".
 */
export function OwnSignalsCard({ foldable, children }: PropsWithChildren<{ foldable?: boolean }>) {
  const navigation = useNavigation();
  const signals = useOwnSignals();
  const anyDue = useFromClock(now =>
    Object.values(signals).some(signal => needsConfirming(signal, new Date(now))),
  );
  const canFold = foldable && !anyDue;
  const folded = useFold(card => card.folded) && canFold;
  const clashing = useClashingSaves().length > 0;
  const hasDraft = useHasDraft();
  const openEditor = () => navigation.navigate('SignalEditor');

  return (
    <RowGroup>
      <Stack
        gap="sm"
        inset
        role="region"
        aria-label={WORDS.title}
        style={[styles.signals, folded && styles.folded]}>
        <Row spread>
          <Words variant="heading">{WORDS.title}</Words>
          <Row gap="none">
            {canFold && (
              <Button
                kind="plain"
                compact
                label={folded ? WORDS.unfold : WORDS.fold}
                name={folded ? WORDS.unfoldName : WORDS.foldName}
                onPress={() => useFold.setState({ folded: !folded })}
              />
            )}
            <Button
              kind="plain"
              compact
              icon="create-outline"
              label={WORDS.edit}
              name={WORDS.editName}
              onPress={openEditor}
            />
          </Row>
        </Row>
        {clashing && (
          <Notice tone="error" message={WORDS.clashNotice}>
            <Button kind="secondary" compact label={WORDS.choose} onPress={openEditor} />
          </Notice>
        )}
        {hasDraft && <Mark icon="pencil-outline" tone="quiet" label={WORDS.unsaved} />}
        {!folded && (
          <SignalList
            compact
            signals={signals}
            onPress={kind => navigation.navigate('SignalEditor', { kind })}
            below={(kind, signal) => <SignalUpkeep kind={kind} signal={signal} />}
          />
        )}
      </Stack>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  signals: { paddingBottom: SPACE.lg, paddingTop: SPACE.sm },
  folded: { paddingBottom: SPACE.sm },
});
