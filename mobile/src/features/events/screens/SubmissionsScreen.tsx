import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { ListScreen } from '@shared/kit/ListScreen';
import { Mark } from '@shared/kit/Notice';
import { NothingHere } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';

import { useStyles } from '../components/EventRow.styles';
import { SubmitButton } from '../components/SubmitButton';
import { WhenAndWhere } from '../components/WhenAndWhere';
import { type OwnSubmission, useSubmissions } from '../hooks/useSubmissions';
import { SUBMIT, WHATS_ON } from '../wording';

const MARKS = {
  unsent: { icon: 'cloud-offline-outline', tone: 'quiet' },
  pending: { icon: 'time-outline', tone: 'workingOn' },
  curated: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'error' },
  cancelled: { icon: 'close-circle', tone: 'error' },
} as const;

function SubmissionRow({ event }: { event: OwnSubmission }) {
  const navigation = useNavigation();
  const { id, title, status, rejectionReason } = event;
  return (
    <Stack gap="xs" style={useStyles().row}>
      <Words variant="signal" strong level={2}>
        {title}
      </Words>
      <WhenAndWhere event={event} compact />
      <Row spread>
        <Mark {...MARKS[status]} label={SUBMIT.statuses[status]} />
        {status === 'curated' && (
          <Button
            kind="plain"
            compact
            label={WHATS_ON.seeEvent}
            name={`${WHATS_ON.seeEvent}: ${title}`}
            onPress={() => navigation.navigate('Event', { id })}
          />
        )}
      </Row>
      {rejectionReason && <Words>{SUBMIT.reason(rejectionReason)}</Words>}
    </Stack>
  );
}

export function SubmissionsScreen() {
  return (
    <ListScreen
      title={SUBMIT.submissions}
      list={useSubmissions()}
      keyExtractor={event => event.id}
      renderItem={({ item }) => <SubmissionRow event={item} />}
      empty={
        <NothingHere icon="paper-plane-outline" message={SUBMIT.none}>
          <SubmitButton />
        </NothingHere>
      }
    />
  );
}
