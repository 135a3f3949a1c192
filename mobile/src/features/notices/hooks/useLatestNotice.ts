import { directoryApi } from '@intro-network/contracts/directory';
import { useEffect, useState } from 'react';

import { callApi } from '@core/api/http';
import { speak } from '@core/device/speak';
import type { PushNotice } from '@core/push/push';
import { navigator } from '@core/routes';
import { isolate } from '@shared/kit/direction';

import { isInSight } from '../services/destinations';
import { push } from '../services/push';
import { useNoticeChoices } from '../stores/noticeChoices';
import { KIND_WORDS, NOTICES } from '../wording';

const SHOWN_MS = 8000;

async function sentenceOf({ kind, memberId }: PushNotice) {
  const name = await callApi(directoryApi.profile, { params: { id: memberId } }).then(
    member => isolate(member.name),
    () => NOTICES.someone,
  );
  return KIND_WORDS[kind].says(name);
}

/** The notice to show now, if any. A newer one takes its place, and it goes away by itself. */
export function useLatestNotice() {
  const [shown, show] = useState<{ notice: PushNotice; sentence: string }>();

  useEffect(() => push.register(), []);
  useEffect(
    () =>
      push.onReceive(notice => {
        if (!useNoticeChoices.getState()[notice.kind] || isInSight(notice)) return;
        void sentenceOf(notice).then(sentence => show({ notice, sentence }));
      }),
    [],
  );
  useEffect(() => {
    if (!shown) return;
    speak(shown.sentence);
    const timer = setTimeout(() => show(undefined), SHOWN_MS);
    const stopWatching = navigator.addListener('state', () => {
      if (isInSight(shown.notice)) show(undefined);
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [shown]);

  return { shown, dismiss: () => show(undefined) };
}
