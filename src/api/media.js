import { useServices } from 'stores/services';
import { useRegion } from 'stores/settings';

/** @typedef {'item' | 'forever-item' | 'spell' | 'forever-spell' | 'affix' | 'class' | 'spec' | 'portrait'} MediaKind */

/**
 * Returns the address of a picture on the server, or null without an `id`.
 *
 * @param {MediaKind} [kind]
 * @param {number | string | null} [id]
 */
export function useMediaUrl(kind, id) {
    const { apiUrl } = useServices();
    const region = useRegion();
    return kind && id ? `${apiUrl}/media/${kind}/${encodeURIComponent(id)}?region=${region}` : null;
}
