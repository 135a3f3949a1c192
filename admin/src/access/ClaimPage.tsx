import { curationApi } from '@intro-network/contracts/curation';
import { useSearchParams } from 'wouter';

import { call } from '../core/api';
import { Page } from '../kit/Page';
import { WriteButton } from '../kit/WriteButton';

export function ClaimPage({ email }: { email: string }) {
  const [params] = useSearchParams();
  return (
    <Page title="Become the first curator" narrow>
      <p>
        This makes <strong>{email}</strong> a curator. The link works once. After that, curators add
        each other from the Members page.
      </p>
      <WriteButton
        primary
        label="Become curator"
        write={() => call(curationApi.claim, { body: { code: params.get('code') ?? '' } })}
        done="You are now a curator."
      />
    </Page>
  );
}
