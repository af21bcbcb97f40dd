import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetLayerCountContext = createContext(null);

/** Hosts the sheets and dialogs of its children, and hides the children from screen readers while one is open. */
export function ModalHost({ children }) {
    const [layerCount, setLayerCount] = useState(0);
    return (
        <SetLayerCountContext value={setLayerCount}>
            <Portal.Host>
                <View collapsable={false} aria-hidden={layerCount > 0} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
        </SetLayerCountContext>
    );
}

/** Renders its children above the screens and above every layer that was mounted earlier. */
export function ModalLayer({ children }) {
    const setLayerCount = useContext(SetLayerCountContext);
    useEffect(() => {
        setLayerCount((count) => count + 1);
        return () => setLayerCount((count) => count - 1);
    }, [setLayerCount]);
    return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
    content: { flex: 1 }
});
