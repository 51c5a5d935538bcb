require('tsx/cjs');
const { getDevDatabaseUrl, requireDatabaseServer } = require('../dev/database-server');

module.exports = () => requireDatabaseServer(getDevDatabaseUrl());
