/** Creates a stand-in for the clipboard and the share sheet. */
export function createClipboard() {
    const sharedTexts = [];
    let clipboardText = '';

    return {
        getText: async () => clipboardText,
        setText(text) {
            clipboardText = text;
        },
        async shareText(text) {
            sharedTexts.push(text);
        },

        // Controls
        getSharedTexts: () => [...sharedTexts]
    };
}
