import { z } from 'zod';
import { createPersistedStore } from 'stores/persistence';

/** An id matters only until its acknowledgement arrives, and the server lists at most 100 pending events. */
const MAX_EVENT_IDS = 200;

const useDisplayedEventsStore = createPersistedStore({
    name: 'displayedEvents',
    version: 1,
    schemas: { eventIds: z.array(z.string()) },
    defaults: { eventIds: [] }
});

/** Reports whether this device has already displayed the alert event. */
export function isEventDisplayed(eventId) {
    return useDisplayedEventsStore.getState().eventIds.includes(eventId);
}

/** Remembers the alert event, so that the server's repetitions of it are not displayed. */
export function markEventDisplayed(eventId) {
    const { eventIds } = useDisplayedEventsStore.getState();
    return useDisplayedEventsStore.save({ eventIds: [...eventIds, eventId].slice(-MAX_EVENT_IDS) });
}
