module.exports = require('../app/metro.config');
