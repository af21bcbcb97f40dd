import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a UUID for a record. It is not fit for a secret: Hermes has no crypto, so it uses Math.random. */
export function createId() {
    return v4({ random: Uint8Array.from({ length: UUID_BYTE_COUNT }, () => Math.floor(Math.random() * 256)) });
}
