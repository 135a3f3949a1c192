import { Component, type PropsWithChildren } from 'react';

import { Button } from '../kit/Button';
import { Screen } from '../kit/Screen';
import { NothingHere } from '../kit/States';
import { COMMON } from '../wording';

/** Keeps a fault in one screen from taking the app with it. */
export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <NothingHere icon="warning-outline" message={COMMON.crashed}>
          <Button label={COMMON.tryAgain} onPress={() => this.setState({ crashed: false })} />
        </NothingHere>
      </Screen>
    );
  }
}
