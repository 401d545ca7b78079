import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Discards the state that may have caused the error, before the children render again. */
  onReset: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly reset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? <CrashScreen onReload={this.reset} /> : this.props.children;
  }
}

function CrashScreen({ onReload }: { onReload: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="flex-1 justify-center px-4">
        <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.action')} onPress={onReload} />
        </EmptyState>
      </View>
    </Screen>
  );
}
