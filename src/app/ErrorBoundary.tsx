import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { i18n } from '@/shared/i18n';
import { EmptyState } from '@/shared/ui';

/** Replaces a crashed tree with a button that mounts it again from the home screen. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <View className="flex-1 justify-center p-5">
        <EmptyState
          icon={TriangleAlert}
          tone="destructive"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.crash.restart'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </View>
    ) : (
      this.props.children
    );
  }
}
