import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useDrafts } from '@core/storage/drafts';
import { Button } from '@shared/kit/Button';
import { Row, RowGroup, Stack } from '@shared/kit/Layout';
import { Mark, Notice } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { SignalList } from '@shared/signals/SignalList';
import { SPACE } from '@theme/tokens';

import { EDITOR_DRAFT, useClashingSaves, useOwnSignals } from '../services/saving';
import { isEdited, type SignalDrafts } from '../services/signalDraft';
import { WORDS } from '../wording';
import { SignalUpkeep } from './SignalUpkeep';

function useHasDraft() {
  return useDrafts(({ drafts }) => {
    const draft = drafts[EDITOR_DRAFT] as SignalDrafts | undefined;
    return draft !== undefined && SIGNAL_KINDS.some(kind => isEdited(draft[kind]));
  });
}

/** My signals on Home and Profile. Its children are drawn at its end. */
export function OwnSignalsCard({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const signals = useOwnSignals();
  const clashing = useClashingSaves().length > 0;
  const hasDraft = useHasDraft();
  const openEditor = () => navigation.navigate('SignalEditor');

  return (
    <RowGroup>
      <Stack gap="sm" inset role="region" aria-label={WORDS.title} style={styles.signals}>
        <Row spread>
          <Words variant="heading">{WORDS.title}</Words>
          <Button
            kind="plain"
            compact
            icon="create-outline"
            label={WORDS.edit}
            name={WORDS.editName}
            onPress={openEditor}
          />
        </Row>
        {clashing && (
          <Notice tone="error" message={WORDS.clashNotice}>
            <Button kind="secondary" compact label={WORDS.choose} onPress={openEditor} />
          </Notice>
        )}
        {hasDraft && <Mark icon="pencil-outline" tone="quiet" label={WORDS.unsaved} />}
        <SignalList
          compact
          signals={signals}
          onPress={kind => navigation.navigate('SignalEditor', { kind })}
          below={(kind, signal) => <SignalUpkeep kind={kind} signal={signal} />}
        />
      </Stack>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ signals: { paddingBottom: SPACE.lg, paddingTop: SPACE.sm } });
