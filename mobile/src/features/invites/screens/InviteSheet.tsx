import { Sheet } from '@shared/kit/Sheet';
import { Words } from '@shared/kit/Words';

import { InviteForm } from '../components/InviteForm';
import { OpenInvites } from '../components/OpenInvites';
import { WORDS } from '../wording';

export function InviteSheet() {
  return (
    <Sheet title={WORDS.title}>
      <Words tone="quiet">{WORDS.lead}</Words>
      <InviteForm />
      <OpenInvites />
    </Sheet>
  );
}
