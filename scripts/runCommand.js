const { spawnSync } = require('node:child_process');

/**
 * Runs a command in the foreground, and exits this process if it fails.
 * @param {string} command
 * @param {string[]} args
 */
function runCommand(command, args) {
    const { error, status } = spawnSync(command, args, { stdio: 'inherit' });
    if (status !== 0) {
        console.error(`${command} ${args.join(' ')} failed: ${error?.message ?? `exit status ${status}`}`);
        process.exit(1);
    }
}

module.exports = { runCommand };
