import { accountSettingsApi } from '@intro-network/contracts/accountSettings';

import { callApi } from '@core/api/http';
import { saveJson } from '@core/device/saveJson';
import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';

import { WORDS } from '../wording';

async function saveOwnData() {
  const data = await callApi(accountSettingsApi.exportData, {});
  await saveJson(WORDS.exportFile, JSON.stringify(data, null, 2));
}

export function ExportScreen() {
  return (
    <Screen title={WORDS.exportTitle} lead={WORDS.exportLead}>
      <Notice icon="lock-closed" message={WORDS.exportCare} />
      <Button icon="download-outline" label={WORDS.export} onPress={saveOwnData} />
    </Screen>
  );
}
