import { afterEdits, visibleSignals } from '@intro-network/contracts/signals';
import { cleanText } from '@intro-network/contracts/text';
import { isEmptyObject } from 'es-toolkit';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useMe } from '@core/session/me';
import { Button } from '@shared/kit/Button';
import { Choices } from '@shared/kit/Choices';
import { Sheet } from '@shared/kit/Sheet';
import { Words } from '@shared/kit/Words';
import { MemberHeader } from '@shared/members/MemberHeader';
import { useOwnPhotoUrl } from '@shared/members/ownPhoto';
import { SignalList } from '@shared/signals/SignalList';

import { useOwnSignals } from '../services/saving';
import { editsOf, type SignalDrafts } from '../services/signalDraft';
import { WORDS } from '../wording';

type Typed = SignalDrafts & { name?: string; headline?: string };

const VIEWERS = [
  { value: true, label: WORDS.asConnection },
  { value: false, label: WORDS.asAnyone },
];

function PreviewSheet({ typed, onClose }: { typed: Typed; onClose: () => void }) {
  const me = useMe();
  const saved = useOwnSignals();
  const photoUrl = useOwnPhotoUrl();
  const [connected, setConnected] = useState(true);

  const { name = me.name, headline = me.headline } = typed;
  const { signals } = afterEdits(saved, editsOf(typed, saved), new Date().toISOString());
  const seen = visibleSignals(signals, connected);

  return (
    <Sheet title={WORDS.preview} onClose={onClose}>
      <Choices
        label={WORDS.previewAs}
        options={VIEWERS}
        value={connected}
        onChange={setConnected}
      />
      <MemberHeader member={{ ...me, name: cleanText(name) || WORDS.noName, headline, photoUrl }} />
      {isEmptyObject(seen) ? (
        <Words tone="quiet">{WORDS.nothingShown}</Words>
      ) : (
        <SignalList signals={seen} />
      )}
    </Sheet>
  );
}

/** Opens my profile as others would see it if the form were saved now. */
export function ProfilePreview() {
  const { getValues } = useFormContext<Typed>();
  const [typed, setTyped] = useState<Typed>();
  return (
    <>
      <Button
        kind="secondary"
        icon="eye-outline"
        label={WORDS.preview}
        onPress={() => setTyped(getValues())}
      />
      {typed && <PreviewSheet typed={typed} onClose={() => setTyped(undefined)} />}
    </>
  );
}
