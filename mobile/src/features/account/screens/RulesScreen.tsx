import { accountSettingsApi } from '@intro-network/contracts/accountSettings';

import { useRead } from '@core/api/reads';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';

import { WORDS } from '../wording';

export function RulesScreen() {
  const rules = useRead(accountSettingsApi.rules, {});
  return (
    <Screen title={WORDS.rules}>
      <Loaded read={rules}>
        {({ sections }) =>
          sections.map(({ heading, paragraphs }, section) => (
            <Stack key={section}>
              {heading && <Words variant="heading">{heading}</Words>}
              {paragraphs.map((paragraph, at) => (
                <Words key={at} selectable>
                  {paragraph}
                </Words>
              ))}
            </Stack>
          ))
        }
      </Loaded>
    </Screen>
  );
}
