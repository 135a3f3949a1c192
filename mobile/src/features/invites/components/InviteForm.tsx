import { inviteDetails } from '@intro-network/contracts/invites';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { useState } from 'react';

import { HAS_SHARE_SHEET } from '@core/device/shareLink';
import { useMe } from '@core/session/me';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';
import { showFailure } from '@shared/kit/toasts';

import { createInvite, passOn } from '../services/invites';
import { WORDS } from '../wording';

const BLANK = { contact: '', note: '' };

export function InviteForm() {
  const { name } = useMe();
  const form = useKeptForm({ schema: inviteDetails, initial: BLANK, draftKey: 'invite' });
  const [repeated, setRepeated] = useState(false);

  const invite = form.submit(async details => {
    setRepeated(false);
    const { link, alreadyOpen } = await createInvite(details);
    setRepeated(alreadyOpen);
    form.reset(BLANK);
    passOn({ link, note: details.note }, name).catch(showFailure);
  });

  return (
    <>
      <FormText
        form={form}
        name="contact"
        label={WORDS.contact}
        shape="line"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => void invite()}
      />
      <FormText
        form={form}
        name="note"
        label={WORDS.note}
        hint={WORDS.noteHint}
        shape="paragraph"
        lines={2}
        limit={TEXT_LIMITS.inviteNote}
      />
      <FormProblem form={form} />
      {repeated && <Notice message={WORDS.alreadyOpen} />}
      <Button
        icon={HAS_SHARE_SHEET ? 'share-outline' : 'link-outline'}
        label={HAS_SHARE_SHEET ? WORDS.createAndShare : WORDS.createAndCopy}
        onPress={invite}
      />
    </>
  );
}
