import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import EmptyState from '../../../components/feedback/emptyState';
import Screen from '../../../components/layout/screen';
import { useTranslation } from '../../../translations';

const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('startup.crash.title')}
        message={t('startup.crash.message')}
        actionLabel={t('startup.crash.action')}
        onAction={onRestart}
      />
    </Screen>
  );
};

/** Replaces screens that throw while rendering. The store is above it, so sync keeps running. */
class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasError: false };
  }

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { children } = this.props;
    const { hasError } = this.state;
    if (!hasError) return children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

export default ErrorBoundary;
