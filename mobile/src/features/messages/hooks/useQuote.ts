import type { MemberCard } from '@intro-network/contracts/members';
import { SIGNAL_LABELS, signalKind } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { addToThreadDraft } from '@core/storage/threadDraft';

import { MESSAGES } from '../wording';

/** Adds the signal that the route names to the draft, once. Pass `other` when it is up to date. */
export function useQuote(quote: unknown, other: MemberCard | null | undefined) {
  const navigation = useNavigation();
  useEffect(() => {
    const kind = signalKind.safeParse(quote).data;
    if (!kind || !other) return;
    const signal = other.signals[kind];
    if (signal) addToThreadDraft(other.id, MESSAGES.quote(SIGNAL_LABELS[kind], signal.text));
    navigation.setParams({ quote: undefined });
  }, [navigation, quote, other]);
}
