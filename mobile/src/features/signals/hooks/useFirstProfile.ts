import { meApi, profileDetails } from '@intro-network/contracts/members';

import { callApi } from '@core/api/http';
import { rememberMe, useMe } from '@core/session/me';
import { useKeptForm } from '@shared/forms/useKeptForm';

import { draftsOf, editsOf, signalDrafts } from '../services/signalDraft';

export function useFirstProfile() {
  const { name, headline, signals } = useMe();
  const form = useKeptForm({
    schema: profileDetails.extend(signalDrafts(signals).shape),
    initial: { name, headline, ...draftsOf(signals) },
    draftKey: 'onboarding',
  });

  // Not queued: nothing else opens until the server has the whole profile.
  const finish = form.submit(async ({ name, headline, ...drafts }) => {
    await callApi(meApi.editDetails, { body: { name, headline } });
    rememberMe(await callApi(meApi.editSignals, { body: editsOf(drafts, signals) }));
  });

  return { form, finish };
}
