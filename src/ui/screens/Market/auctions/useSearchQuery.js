import { useEffect, useState } from 'react';
import { parseSearchText } from 'domain/auctions';

const DEBOUNCE_DELAY_MS = 300;

/** Holds the typed text and the query to send, which follows the text after a pause or on submit. */
export function useSearchQuery() {
    const [text, setText] = useState('');
    const [query, setQuery] = useState(null);
    const typedQuery = parseSearchText(text);

    useEffect(() => {
        const timer = setTimeout(() => setQuery(typedQuery), typedQuery ? DEBOUNCE_DELAY_MS : 0);
        return () => clearTimeout(timer);
    }, [typedQuery]);

    return {
        text,
        setText,
        query,
        isTooShort: text.trim() !== '' && typedQuery === null,
        submit: () => setQuery(typedQuery)
    };
}
