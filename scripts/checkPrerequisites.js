const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');

function findMissingPrerequisite() {
    if (spawnSync('poetry --version', { shell: true }).status !== 0) {
        return 'Poetry is not on PATH. Install Poetry 2, for example with: pipx install poetry';
    }
    if (!existsSync('server/.venv') && !process.env.VIRTUAL_ENV) {
        return "The server's packages are not installed. Run: poetry -C server install";
    }
    return null;
}

const message = findMissingPrerequisite();
if (message) {
    console.error(message);
    process.exit(1);
}
