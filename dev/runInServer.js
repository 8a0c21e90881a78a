/** `node dev/runInServer.js flask content import`: a server command with the dev settings. */
const {buildEnvironment} = require('./environment');
const {runServerCommand} = require('./serverCommand');

runServerCommand(process.argv.slice(2), buildEnvironment('dev'));
