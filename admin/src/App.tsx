import { meApi } from '@intro-network/contracts/members';
import { Redirect, Route, Switch, useRoute } from 'wouter';

import { ClaimPage } from './access/ClaimPage';
import { SignInPage } from './access/SignInPage';
import { useRead } from './core/queries';
import { token } from './core/session';
import { useStore } from './core/store';
import { EditEventPage, NewEventPage } from './events/EventPages';
import { EventsPage } from './events/EventsPage';
import { Frame } from './Frame';
import { Loaded } from './kit/Loaded';
import { Page } from './kit/Page';
import { LogPage } from './log/LogPage';
import { MembersPage } from './members/MembersPage';
import { ReportsPage } from './reports/ReportsPage';

function CuratorPages() {
  return (
    <Switch>
      <Route path="/events" component={EventsPage} />
      <Route path="/events/new" component={NewEventPage} />
      <Route path="/events/:id">{({ id }) => <EditEventPage id={id} />}</Route>
      <Route path="/reports" component={ReportsPage} />
      <Route path="/members" component={MembersPage} />
      <Route path="/log" component={LogPage} />
      <Redirect to="/events" replace />
    </Switch>
  );
}

function SignedIn({ claiming }: { claiming: boolean }) {
  const me = useRead(meApi.read, {});
  return (
    <Frame me={me.data}>
      <Loaded query={me}>
        {({ isCurator, email }) => {
          if (isCurator) return <CuratorPages />;
          if (claiming) return <ClaimPage email={email} />;
          return (
            <Page title="For curators only" narrow>
              <p>{email} is not a curator. A curator can add you from the Members page.</p>
              <a href="/">Go to the app</a>
            </Page>
          );
        }}
      </Loaded>
    </Frame>
  );
}

export function App() {
  const [claiming] = useRoute('/claim');
  if (useStore(token)) return <SignedIn claiming={claiming} />;
  return (
    <Frame>
      <SignInPage claiming={claiming} />
    </Frame>
  );
}
