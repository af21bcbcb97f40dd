import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from 'ui/components/EmptyState';
import { Screen } from 'ui/components/Screen';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';

/** Replaces its children with a recovery screen after a rendering error. React has no hook for this. */
export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (this.state.hasError) {
            return <CrashScreen onReload={() => this.setState({ hasError: false })} />;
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
