import auctions from './auctions.json';
import character from './character.json';
import common from './common.json';
import home from './home.json';
import market from './market.json';
import privacy from './privacy.json';
import reset from './reset.json';
import settings from './settings.json';
import talents from './talents.json';
import vault from './vault.json';
import welcome from './welcome.json';

export const en = { auctions, character, common, home, market, privacy, reset, settings, talents, vault, welcome };
