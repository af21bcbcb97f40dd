import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from 'ui/components/EmptyState';
import { Screen } from 'ui/components/Screen';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';

/**
 * Replaces its children with a recovery screen after a rendering error. Reload awaits the `onReset` prop first, so
 * that cached data that caused the error cannot cause it again.
 */
export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    reload = async () => {
        await this.props.onReset();
        this.setState({ hasError: false });
    };

    render() {
        if (this.state.hasError) {
            return <CrashScreen onReload={this.reload} />;
        }
        return this.props.children;
    }
}

function CrashScreen({ onReload }) {
    const { t } = useTranslation();
    return (
        <Screen edges={['top', 'bottom']}>
            <ScreenScrollView>
                <EmptyState
                    glyph='cracked-shield'
                    title={t('common.states.crashTitle')}
                    message={t('common.states.crashMessage')}
                    actionLabel={t('common.states.crashAction')}
                    onAction={onReload}
                />
            </ScreenScrollView>
        </Screen>
    );
}
