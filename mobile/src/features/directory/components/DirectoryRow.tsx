import type { DirectoryEntry } from '@intro-network/contracts/directory';
import { queryTerms } from '@intro-network/contracts/search';
import { isEmptyObject } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';

import { useMe } from '@core/session/me';
import { Words } from '@shared/kit/Words';
import { MemberRow } from '@shared/members/MemberHeader';
import { SignalList } from '@shared/signals/SignalList';

import { type Narrowing, signalsToShow } from '../matching';
import { WORDS } from '../wording';
import { useStyles } from './DirectoryRow.styles';

interface Props {
  member: DirectoryEntry;
  narrowing: Narrowing;
  /** It is the first of its section, and carries the heading. */
  opensSection: boolean;
}

export const DirectoryRow = memo(function DirectoryRow({ member, narrowing, opensSection }: Props) {
  const styles = useStyles();
  const { section } = member;
  const terms = queryTerms(narrowing.q);
  const signals = signalsToShow(member.signals, narrowing);
  const standing = member.id === useMe().id ? WORDS.you : member.connected && WORDS.connected;

  return (
    <View>
      {opensSection && (
        <View style={[styles.heading, styles[section]]}>
          <Words variant="label" strong level={2} tone={section === 'premium' ? section : 'quiet'}>
            {WORDS.sections[section]}
          </Words>
        </View>
      )}
      <MemberRow
        member={member}
        terms={narrowing.kind ? undefined : terms}
        aside={
          standing && (
            <Words variant="label" tone="quiet">
              {standing}
            </Words>
          )
        }>
        {!isEmptyObject(signals) && <SignalList compact ageless signals={signals} terms={terms} />}
      </MemberRow>
    </View>
  );
});
