import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { incomingLinks } from '@/src/platform/incoming-links';
import { reportCrash } from '@/src/services/crash-reports';

/** Catches a screen that fails to draw. A running test lives in the stores and on the disk, out of its reach. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    void reportCrash(error);
  }

  private readonly restart = () => {
    // The link would open the same screen again.
    incomingLinks.forget();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen className="justify-center">
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          hint="Your answers are saved. If you were in a test, its clock is still running: resume it from Home."
          action={{ label: 'Back to Home', onPress: this.restart }}
        />
      </Screen>
    );
  }
}
