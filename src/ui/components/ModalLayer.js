import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

const useModalStore = create(() => ({ layerCount: 0 }));

const changeLayerCount = (change) => useModalStore.setState(({ layerCount }) => ({ layerCount: layerCount + change }));

/** Returns whether a sheet or a dialog is open. */
export function useIsModalOpen() {
    return useModalStore(({ layerCount }) => layerCount > 0);
}

/** Hosts the sheets and dialogs of its children, and hides the children from screen readers while one is open. */
export function ModalHost({ children }) {
    const isModalOpen = useIsModalOpen();
    return (
        <Portal.Host>
            <View collapsable={false} aria-hidden={isModalOpen} style={styles.content}>
                {children}
            </View>
        </Portal.Host>
    );
}

/** Renders its children above the screens and above every layer that was mounted earlier. */
export function ModalLayer({ children }) {
    useEffect(() => {
        changeLayerCount(1);
        return () => changeLayerCount(-1);
    }, []);
    return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
    content: { flex: 1 }
});
