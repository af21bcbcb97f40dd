# Game facts that the publisher's API does not provide. SEASON_FILE replaces this file without a rebuild.

# The current game's level cap. Only characters at this level have a vault.
maxLevel: 90
